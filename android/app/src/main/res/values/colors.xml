<resources>
    <!-- As in src/config/theme.ts. -->
    <color name="paper">#FFFFFF</color>
    <color name="accent">#0B4FC4</color>
</resources>
