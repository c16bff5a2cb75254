/* The colours are the app's palettes, which main.jsx sets as properties. */

@font-face {
	font-family: Rubik;
	font-weight: 400;
	src: url('../../assets/fonts/Rubik-Regular.ttf');
}
@font-face {
	font-family: Rubik;
	font-weight: 500;
	src: url('../../assets/fonts/Rubik-Medium.ttf');
}
@font-face {
	font-family: Rubik;
	font-weight: 600;
	src: url('../../assets/fonts/Rubik-SemiBold.ttf');
}
@font-face {
	font-family: Icons;
	src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

:root {
	color-scheme: light dark;
	/* Gaps are in pixels, so that large text gets the room. */
	--gap: 16px;
	--radius: 12px;
	--hairline: 1px solid color-mix(in srgb, var(--line) 70%, transparent);
	--wash: color-mix(in srgb, var(--card) 45%, var(--ground));
}

* {
	box-sizing: border-box;
	min-width: 0;
	margin: 0;
	padding: 0;
	scrollbar-width: thin;
}

body {
	background: var(--ground);
	color: var(--text);
	font:
		0.9375rem / 1.4 Rubik,
		sans-serif;
	overflow-wrap: anywhere;
}

/* Layouts follow this box in rem, so large text gets the layout of a small screen. */
#desk {
	container: desk / size;
	height: 100dvh;
	overflow: auto;
}

h1,
h2 {
	font-size: 1.25rem;
	font-weight: 600;
	line-height: 1.25;
}
h3 {
	color: var(--muted);
	font-size: 0.8125rem;
	font-weight: 500;
}
b {
	font-weight: 500;
}
small {
	display: block;
	color: var(--muted);
	font-size: 0.8125rem;
}
ul,
ol {
	list-style: none;
}
a {
	color: var(--accent);
}
button,
input,
textarea {
	border: 0;
	background: none;
	color: inherit;
	font: inherit;
}
button,
summary {
	cursor: pointer;
}
:focus-visible {
	outline: 2px solid var(--accent);
	outline-offset: 2px;
}

.icon::before {
	content: attr(data-glyph);
	font: 0.9em Icons;
}
.icon {
	flex: none;
}

.muted {
	--ink: var(--muted);
	--tint: var(--mutedTint);
}
.accent {
	--ink: var(--accent);
	--tint: var(--accentTint);
}
.success {
	--ink: var(--success);
	--tint: var(--successTint);
}
.warning,
.urgent {
	--ink: var(--warning);
	--tint: var(--warningTint);
}
.danger,
.late {
	--ink: var(--danger);
	--tint: var(--dangerTint);
}
