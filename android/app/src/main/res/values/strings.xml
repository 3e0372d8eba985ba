<resources>
    <string name="app_name">Leadline</string>
</resources>
