<resources>
    <string name="app_name">Foundation Steps</string>
</resources>
