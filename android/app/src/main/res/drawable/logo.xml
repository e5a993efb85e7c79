<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <vector
            android:width="108dp"
            android:height="108dp"
            android:viewportWidth="108"
            android:viewportHeight="108">
            <path
                android:fillColor="@color/logo_background"
                android:pathData="M35,9 h38 a26,26 0 0 1 26,26 v38 a26,26 0 0 1 -26,26 h-38 a26,26 0 0 1 -26,-26 v-38 a26,26 0 0 1 26,-26 z" />
        </vector>
    </item>
    <item android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
