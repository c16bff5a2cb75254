/* The colours are those of app/theme/palettes.js. */
:root {
	color-scheme: light dark;
	--action: #6759ef;
	--ground: light-dark(#fff, #0e0e1c);
	--card: light-dark(#f0f1f7, #1e2039);
	--outline: light-dark(#82879b, #73789a);
	--text: light-dark(#1a1a24, #f7f7f7);
	--muted: light-dark(#585f6e, #a9aec0);
	--accent: light-dark(#5243d6, #b0a8ff);
	--accent-tint: light-dark(#e6e3fd, #2f2c66);
	--warning: light-dark(#854a00, #ffc078);
	--warning-tint: light-dark(#ffeed4, #3d2f20);
	--danger: light-dark(#b81830, #ff949f);
	--danger-tint: light-dark(#fde5e8, #431d2d);
}

* {
	box-sizing: border-box;
	margin: 0;
}

body {
	max-width: 68rem;
	margin: 0 auto;
	padding: 16px;
	background: var(--ground);
	color: var(--text);
	font:
		1rem/1.4 Rubik,
		system-ui,
		sans-serif;
	font-variant-numeric: tabular-nums;
	overflow-wrap: anywhere;
}

header,
nav {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px;
}

header {
	column-gap: 16px;
	margin-bottom: 16px;
}

h1 {
	flex-grow: 1;
	font-size: 1.5rem;
}

main,
form {
	display: grid;
	gap: 16px;
}

small,
dt {
	display: block;
	font-size: 0.875rem;
}

small,
dt,
.muted,
.footnote {
	color: var(--muted);
}

button,
input {
	min-height: 48px;
	padding: 8px 16px;
	border: 0;
	border-radius: 12px;
	font: inherit;
}

button {
	background: var(--accent-tint);
	color: var(--accent);
	font-weight: 600;
	cursor: pointer;
}

button:active {
	transform: scale(0.98);
}

button.primary,
button[aria-pressed='true'] {
	background: var(--action);
	color: #fff;
}

input {
	display: block;
	width: 100%;
	margin-top: 4px;
	border: 1px solid var(--outline);
	background: var(--card);
	color: inherit;
}

:focus-visible {
	outline: 3px solid var(--accent);
	outline-offset: 2px;
}

.sign-in {
	max-width: 22rem;
	margin: 12vh auto 0;
}

.alert:not(:empty) {
	padding: 12px 16px;
	border: 1px solid;
	border-radius: 12px;
	background: var(--danger-tint);
	color: var(--danger);
}

/* In view however far down the list she is, and without moving the button under her pointer. */
.alerts {
	position: sticky;
	bottom: 16px;
	display: grid;
	gap: 4px;
}

.figures {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
	gap: 8px;
}

.figures > div {
	display: grid;
	align-content: space-between;
	padding: 12px 16px;
	border-radius: 16px;
	background: var(--card);
}

dd {
	font-size: 1.5rem;
	font-weight: 700;
}

.footnote {
	padding: 16px;
	text-align: center;
}
