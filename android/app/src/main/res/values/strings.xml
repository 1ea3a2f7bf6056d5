<resources>
    <string name="app_name">Pathloom</string>
</resources>
