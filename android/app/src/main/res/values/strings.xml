<resources>
    <string name="app_name">FoundationSteps</string>
</resources>
