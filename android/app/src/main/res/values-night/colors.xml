<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#6FB0FF</color>
    <color name="app_background">#0E1320</color>
</resources>
