<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/mark_ground"
        android:pathData="M2 32a30 30 0 0 1 60 0a30 30 0 0 1 -60 0z" />
    <path
        android:fillColor="@color/mark_door"
        android:fillType="evenOdd"
        android:pathData="@string/door_path" />
</vector>
