<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg at 96 dp, centred on the splash screen's 288 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="#FFCC00"
            android:pathData="M13,0 H35 A13,13 0 0 1 48,13 V35 A13,13 0 0 1 35,48 H13 A13,13 0 0 1 0,35 V13 A13,13 0 0 1 13,0 Z" />
        <path
            android:fillColor="#000000"
            android:pathData="M11.5,29 L8.5,14.5 L17.5,20.5 L24,9.5 L30.5,20.5 L39.5,14.5 L36.5,29 Z" />
        <path
            android:fillColor="#000000"
            android:pathData="M11.5,31 h5 v4 h-5 Z M21.5,31 h5 v4 h-5 Z M31.5,31 h5 v4 h-5 Z M16.5,35 h5 v4 h-5 Z M26.5,35 h5 v4 h-5 Z" />
    </group>
</vector>
