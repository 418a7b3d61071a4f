<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as the tokens in src/theme/tokens.js. -->
<resources>
    <color name="app_accent_text">#FFCC00</color>
    <color name="app_background">#000000</color>
    <color name="app_surface">#141414</color>
</resources>
