<resources>
    <color name="brand">#047857</color>
    <color name="background">#F8FAFC</color>
</resources>
