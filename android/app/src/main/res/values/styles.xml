<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/gradient_top</item>
        <!-- The app draws its own fields, and AppCompat's background can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/gradient_top</item>
        <item name="android:navigationBarColor">@color/gradient_top</item>
        <!-- From Android 12, the system draws the launcher icon on this colour instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/gradient_top</item>
    </style>
</resources>
