@font-face {
	font-family: Rubik-Regular;
	src: url('../assets/fonts/Rubik-Regular.ttf');
}
@font-face {
	font-family: Rubik-Medium;
	src: url('../assets/fonts/Rubik-Medium.ttf');
}
@font-face {
	font-family: Rubik-SemiBold;
	src: url('../assets/fonts/Rubik-SemiBold.ttf');
}
@font-face {
	font-family: Rubik-Black;
	src: url('../assets/fonts/Rubik-Black.ttf');
}
@font-face {
	font-family: FontAwesome6Free-Solid;
	src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html {
	color-scheme: light dark;
}

html,
body,
#app {
	height: 100%;
	margin: 0;
}

#app {
	display: flex;
	overflow: hidden;
}

/* On a wide screen the body is the phone. Its transform keeps dialogs and toasts inside it. */
@media (min-width: 860px) {
	html {
		display: flex;
		align-items: center;
		justify-content: center;
		background: light-dark(#e4e6ef, #06060e);
	}

	body {
		width: 390px;
		height: min(844px, 100vh - 32px);
		margin-right: 420px;
		transform: translateZ(0);
	}

	#app {
		border-radius: 28px;
		box-shadow: 0 0 0 6px light-dark(#1a1a24, #34375a);
	}
}
