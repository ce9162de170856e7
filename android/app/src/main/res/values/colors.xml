<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0066DD</color>
    <color name="app_background">#F7F8FE</color>
</resources>
