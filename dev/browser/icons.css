@font-face {
    font-family: FontAwesome5Free-Solid;
    src: url('@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf');
    font-display: block;
}

@font-face {
    font-family: FontAwesome5Free-Regular;
    src: url('@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Regular.ttf');
    font-display: block;
}

@font-face {
    font-family: FontAwesome5Brands-Regular;
    src: url('@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Brands.ttf');
    font-display: block;
}

.icon::before {
    content: attr(data-glyph);
    font-family: FontAwesome5Free-Solid;
    font-weight: normal;
    line-height: 1;
}
