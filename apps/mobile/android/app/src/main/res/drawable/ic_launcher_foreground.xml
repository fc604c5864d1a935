<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="15">
        <path
            android:fillColor="#22d3ee"
            android:pathData="M24,56a24,24 0 0 1 48,0H52L50.85,49.1a5,5 0 1 0 -5.7,0L44,56z" />
        <path
            android:fillColor="#f8fafc"
            android:pathData="M20.5,61h55a2.5,2.5 0 0 1 0,5h-55a2.5,2.5 0 0 1 0,-5z" />
        <path
            android:fillAlpha="0.5"
            android:fillColor="#f8fafc"
            android:pathData="M34.5,71h27a2.5,2.5 0 0 1 0,5h-27a2.5,2.5 0 0 1 0,-5z" />
    </group>
</vector>
