<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are Lucide's message-square-reply icon (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.875"
        android:scaleY="1.875"
        android:translateX="31.5"
        android:translateY="32.5">
        <path
            android:pathData="M22,17 a2,2 0 0 1 -2,2 H6.828 a2,2 0 0 0 -1.414,0.586 l-2.202,2.202 A0.7,0.7 0 0 1 2,21.286 V5 a2,2 0 0 1 2,-2 h16 a2,2 0 0 1 2,2 z M16,14 v-1 a2,2 0 0 0 -2,-2 H8 M11,8 l-3,3 l3,3"
            android:strokeColor="@color/logo_foreground"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
