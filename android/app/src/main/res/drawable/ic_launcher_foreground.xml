<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:fillColor="@color/mark_door"
            android:fillType="evenOdd"
            android:pathData="@string/door_path" />
    </group>
</vector>
