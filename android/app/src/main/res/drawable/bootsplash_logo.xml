<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="96"
        android:translateY="96">
        <path android:pathData="M17 0h30a17 17 0 0 1 17 17v30a17 17 0 0 1 -17 17H17a17 17 0 0 1 -17 -17V17a17 17 0 0 1 17 -17z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startColor="#006FEE"
                    android:startX="0"
                    android:startY="0"
                    android:endColor="#3346D3"
                    android:endX="64"
                    android:endY="64" />
            </aapt:attr>
        </path>
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.2"
            android:pathData="M24.5 21v-2.5a7.5 7.5 0 0 1 15 0V21" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M18.5 20h27a3.5 3.5 0 0 1 3.5 3.2l2 23.4a5 5 0 0 1-5 5.4H18a5 5 0 0 1-5-5.4l2-23.4a3.5 3.5 0 0 1 3.5-3.2z" />
        <group
            android:scaleX="0.6"
            android:scaleY="0.6"
            android:translateX="12.5"
            android:translateY="16.8">
            <path
                android:fillColor="#0066DD"
                android:fillAlpha="0.5"
                android:pathData="M14 14c11 1 18.5 6.5 21.5 16.5L26 38c-8-5-12-13-12-24z" />
            <path
                android:fillColor="#0066DD"
                android:fillType="evenOdd"
                android:pathData="M9 40.5c11 0 18.5-4.5 23-13.5 2.2-4.6 5.3-7 9.5-7 3.4 0 6 1.7 7.4 4.6L56 27l-6.3 3.2C49 42.5 41 50 29.5 50 20.5 50 13.5 46.5 9 40.5zM42.5 25a2 2 0 1 0 0 4 2 2 0 0 0 0-4z" />
        </group>
    </group>
</vector>
