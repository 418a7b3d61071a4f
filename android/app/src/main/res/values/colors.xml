<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as the tokens in src/theme/tokens.js. -->
<resources>
    <color name="app_accent">#FFCC00</color>
    <color name="app_accent_text">#7A6200</color>
    <color name="app_background">#F5F7FA</color>
    <color name="app_surface">#FFFFFF</color>
</resources>
