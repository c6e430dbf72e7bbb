<resources>
    <string name="app_name">Noshnod</string>
</resources>
