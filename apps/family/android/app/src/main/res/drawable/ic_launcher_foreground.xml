<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#065646"
    android:fillType="evenOdd"
    android:pathData="M54,31c-10.5,0 -17.5,8 -17.5,18.5v8.5c0,3 -1.6,5.2 -4,7.6c-1.7,1.7 -0.6,4.4 1.8,4.4h39.4c2.4,0 3.5,-2.7 1.8,-4.4c-2.4,-2.4 -4,-4.6 -4,-7.6v-8.5c0,-10.5 -7,-18.5 -17.5,-18.5z M54,62c-5.5,-3.8 -9,-7.4 -9,-11.6c0,-3 2.2,-5.2 4.9,-5.2c1.8,0 3.3,1 4.1,2.5c0.8,-1.5 2.3,-2.5 4.1,-2.5c2.7,0 4.9,2.2 4.9,5.2c0,4.2 -3.5,7.8 -9,11.6z" />
  <path
    android:fillColor="#065646"
    android:pathData="M50.6,29.6a3.4,3.4 0,1 1,6.8 0a3.4,3.4 0,1 1,-6.8 0z M47.5,73h13a6.5,6.5 0,0 1,-13 0z" />
</vector>
