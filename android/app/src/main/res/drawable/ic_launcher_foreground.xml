<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M18 43V17a12 12 0 1 1 12 12h-4M10 29H6M30 17h0.01"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
