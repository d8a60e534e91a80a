<resources>
    <string name="app_name">Bugun</string>
</resources>
