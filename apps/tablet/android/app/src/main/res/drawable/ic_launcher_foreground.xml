<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#F7CE6B"
    android:fillType="evenOdd"
    android:pathData="M54,31c-10.5,0 -17.5,8 -17.5,18.5v8.5c0,3 -1.6,5.2 -4,7.6c-1.7,1.7 -0.6,4.4 1.8,4.4h39.4c2.4,0 3.5,-2.7 1.8,-4.4c-2.4,-2.4 -4,-4.6 -4,-7.6v-8.5c0,-10.5 -7,-18.5 -17.5,-18.5z M45.2,49a2.2,3.1 0,1 1,4.4 0a2.2,3.1 0,1 1,-4.4 0z M58.4,49a2.2,3.1 0,1 1,4.4 0a2.2,3.1 0,1 1,-4.4 0z M48.6,56.6q5.4,5 10.8,0a1.3,1.3 0,0 1,1.8 1.9q-7.2,6.6 -14.4,0a1.3,1.3 0,0 1,1.8 -1.9z" />
  <path
    android:fillColor="#F7CE6B"
    android:pathData="M50.6,29.6a3.4,3.4 0,1 1,6.8 0a3.4,3.4 0,1 1,-6.8 0z M47.5,73h13a6.5,6.5 0,0 1,-13 0z" />
</vector>
