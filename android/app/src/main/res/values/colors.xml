<!-- The same as in src/styles/theme.ts. -->
<resources>
    <color name="background">#FFFBF7</color>
    <color name="primary">#C2410C</color>
    <color name="icon_background">#C2410C</color>
</resources>
