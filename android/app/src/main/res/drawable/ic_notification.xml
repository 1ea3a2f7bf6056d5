<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="2" android:translateY="2">
        <path
            android:pathData="M18 43V17a12 12 0 1 1 12 12h-4M10 29H6M30 17h0.01"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
