<!-- The copyFonts task in app/build.gradle supplies the font files. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/figtree_400regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/figtree_500medium" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/figtree_600semibold" app:fontStyle="normal" app:fontWeight="600" />
</font-family>
