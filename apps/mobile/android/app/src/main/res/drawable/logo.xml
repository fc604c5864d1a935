<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#0f172a"
        android:pathData="M24,0h48a24,24 0 0 1 24,24v48a24,24 0 0 1 -24,24h-48a24,24 0 0 1 -24,-24v-48a24,24 0 0 1 24,-24z" />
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
</vector>
