<resources>
    <string name="app_name" translatable="false">Keygreet</string>
    <!-- The door of assets/mark.svg, on its grid of 64. -->
    <string name="door_path" translatable="false">M18 27a14 14 0 0 1 28 0v21a3 3 0 0 1 -3 3H21a3 3 0 0 1 -3 -3z M29.7 33.44L28 43h8l-1.7 -9.56a5 5 0 1 0 -4.6 0z</string>
</resources>
