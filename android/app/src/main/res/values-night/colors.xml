<!-- The same as in src/styles/theme.ts. -->
<resources>
    <color name="background">#1A1310</color>
    <color name="primary">#FB8A4C</color>
</resources>
