<resources>
    <string name="app_name">Daykeep</string>
</resources>
