<resources>
    <!-- As in src/config/theme.ts. -->
    <color name="paper">#11151A</color>
    <color name="accent">#85B4FF</color>
</resources>
