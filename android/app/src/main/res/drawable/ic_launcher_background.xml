<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:startColor="@color/gradient_top"
        android:centerColor="@color/gradient_middle"
        android:endColor="@color/gradient_bottom" />
</shape>
