<resources>

    <style name="AppTheme" parent="BaseTheme">
        <item name="android:navigationBarColor">@android:color/white</item>
        <item name="android:windowLightNavigationBar">true</item>
    </style>

</resources>
