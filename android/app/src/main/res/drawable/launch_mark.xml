<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="72" android:translateY="72">
        <path
            android:fillColor="#4F46E5"
            android:fillType="evenOdd"
            android:pathData="M20 0 h32 a20 20 0 0 1 20 20 v32 a20 20 0 0 1 -20 20 h-32 a20 20 0 0 1 -20 -20 v-32 a20 20 0 0 1 20 -20 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24 19.5 v-2 a2.5 2.5 0 0 1 5 0 v2 h14 v-2 a2.5 2.5 0 0 1 5 0 v2 a7 7 0 0 1 7 7 v23 a7 7 0 0 1 -7 7 h-24 a7 7 0 0 1 -7 -7 v-23 a7 7 0 0 1 7 -7 z M21 29.5 v20 a3 3 0 0 0 3 3 h24 a3 3 0 0 0 3 -3 v-20 z M27.34 42.16 a2 2 0 0 1 2.82 -2.82 l3.59 3.58 l8.09 -8.08 a2 2 0 0 1 2.82 2.82 l-9.5 9.5 a2 2 0 0 1 -2.82 0 z" />
    </group>
</vector>
