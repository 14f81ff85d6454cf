/* react-native-web's system font stack lists Segoe UI before Roboto. Mapping it to Inter, where that is
   installed, gives Linux the weights and approximate widths of the iOS system font. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: local('Inter-Regular');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter-Medium');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: local('Inter-SemiBold');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 700;
  src: local('Inter-Bold');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 800;
  src: local('Inter-ExtraBold');
}

* {
  outline: none;
  scrollbar-width: none;
}

/* A multiline TextInput on a phone grows with its text, and keeps the caret clear of its edges. */
textarea {
  field-sizing: content;
  scroll-padding-block: 12px;
}

html {
  height: 100%;
  background: #c5cad6;
}

body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  /* Makes the body the containing block of position: fixed, so that modals stay within its width. */
  contain: layout;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}
