<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.05"
        android:scaleY="1.05"
        android:translateX="20.4"
        android:translateY="20">
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.2"
            android:pathData="M24.5 21v-2.5a7.5 7.5 0 0 1 15 0V21" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M18.5 20h27a3.5 3.5 0 0 1 3.5 3.2l2 23.4a5 5 0 0 1-5 5.4H18a5 5 0 0 1-5-5.4l2-23.4a3.5 3.5 0 0 1 3.5-3.2zM17.9 41.1c6.6 0 11.1 -2.7 13.8 -8.1 1.32 -2.76 3.18 -4.2 5.7 -4.2 2.04 0 3.6 1.02 4.44 2.76L46.1 33l-3.78 1.92C41.9 42.3 37.1 46.8 30.2 46.8 24.8 46.8 20.6 44.7 17.9 41.1zM38 31.8a1.2 1.2 0 1 0 0 2.4 1.2 1.2 0 0 0 0 -2.4zM20.9 25.2C25.7 25.62 29.42 27.48 31.7 30.78C30.2 33 29.3 36 26 37.92C22.58 34.8 20.9 30.6 20.9 25.2z" />
    </group>
</vector>
