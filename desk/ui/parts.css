.button {
	display: inline-flex;
	align-items: center;
	justify-content: center;
	gap: 8px;
	min-height: 44px;
	padding: 6px 14px;
	border-radius: var(--radius);
	background: var(--mutedTint);
	color: var(--text);
	font-weight: 500;
	text-decoration: none;

	&.primary {
		background: var(--action);
		color: var(--onAction);
	}
	&.danger {
		background: var(--tint);
		color: var(--ink);
	}
	&.plain {
		background: none;
		color: var(--muted);
	}
	&.square {
		flex: none;
		min-width: 44px;
		padding: 6px;
	}
	&.link {
		min-height: 24px;
		padding: 0;
		background: none;
		color: var(--accent);
		text-decoration: underline;
	}
	&:not([aria-disabled]):hover {
		box-shadow: inset 0 0 0 100px rgb(0 0 0 / 0.07);
	}
	&.plain:not([aria-disabled]):hover {
		background: var(--mutedTint);
		box-shadow: none;
	}
	&:not([aria-disabled]):active {
		box-shadow: inset 0 0 0 100px rgb(0 0 0 / 0.16);
	}
	&[aria-disabled] {
		opacity: 0.45;
		cursor: default;
	}
}

kbd,
[data-key]::after {
	flex: none;
	min-width: 1.6em;
	border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
	border-radius: 5px;
	font:
		500 0.6875rem / 1.5 Rubik,
		sans-serif;
	text-align: center;
}
kbd {
	display: inline-block;
	font-size: 0.8125rem;
}
@container desk (width >= 30rem) {
	[data-key]::after {
		content: attr(data-key) / '';
	}
}

.badges {
	display: flex;
	flex-wrap: wrap;
	gap: 4px;
}
.badge {
	display: inline-flex;
	align-items: center;
	gap: 5px;
	padding: 2px 8px;
	border-radius: 8px;
	background: var(--tint);
	color: var(--ink);
	font-size: 0.75rem;
	font-weight: 500;
}

.notice {
	display: flex;
	align-items: baseline;
	gap: 10px;
	padding: 10px 14px;
	border-radius: var(--radius);
	background: var(--tint);
	color: var(--ink);
	font-size: 0.8125rem;
}

.stack {
	display: grid;
	gap: var(--gap);
}
.section {
	display: grid;
	gap: 8px;
}
.empty {
	padding: var(--gap);
	color: var(--muted);
	text-align: center;
}
.waiting {
	display: grid;
	gap: var(--gap);
	place-content: center;
	flex: 1;
	padding: 32px var(--gap);
	color: var(--muted);
}

.rows {
	container: rows / inline-size;
	border: 1px solid var(--cardEdge);
	border-radius: 16px;
	background: var(--card);
	> li + li {
		border-top: var(--hairline);
	}
}
.row {
	display: flex;
	gap: 4px 12px;
	width: 100%;
	padding: 12px;
	border-radius: 15px;
	color: inherit;
	text-align: start;
	text-decoration: none;
	outline-offset: -2px;
	&:is(a, button):hover {
		background: var(--mutedTint);
	}
}
.disc {
	display: grid;
	flex: none;
	place-items: center;
	width: 2.25em;
	height: 2.25em;
	border-radius: 50%;
	background: var(--accentTint);
	color: var(--accent);
}
.row-words {
	display: grid;
	flex: 1;
	gap: 2px;
	align-content: center;
}
.row-end {
	display: grid;
	gap: 2px;
	place-content: start end;
	justify-items: end;
	font-variant-numeric: tabular-nums;
}
.row-end b.success {
	color: var(--ink);
}
@container rows (width < 20rem) {
	.row {
		flex-direction: column;
	}
	.row .disc {
		display: none;
	}
	.row-end {
		place-content: start;
		justify-items: start;
	}
}

.segments {
	display: flex;
	flex-wrap: wrap;
	gap: 2px;
	padding: 3px;
	border-radius: var(--radius);
	background: var(--mutedTint);
	button {
		flex: auto;
		min-height: 38px;
		padding: 0 10px;
		border-radius: 9px;
		color: var(--muted);
		font-size: 0.8125rem;
		font-weight: 500;
	}
	button:hover {
		color: var(--text);
	}
	[aria-pressed='true'] {
		background: var(--ground);
		color: var(--text);
		box-shadow: 0 1px 2px rgb(0 0 0 / 0.15);
	}
}

.field {
	display: grid;
	gap: 4px;
	label {
		color: var(--muted);
		font-size: 0.8125rem;
	}
	:is(input, textarea) {
		width: 100%;
		min-height: 44px;
		padding: 10px 12px;
		border: 1px solid var(--outline);
		border-radius: var(--radius);
		background: var(--ground);
		outline-offset: -1px;
		resize: vertical;
	}
}
.check {
	display: flex;
	align-items: center;
	gap: 10px;
	min-height: 44px;
	input {
		width: 1.25em;
		height: 1.25em;
		accent-color: var(--action);
	}
}

.figures {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
}
.figure {
	flex: 1 1 5.5rem;
	padding: 8px 12px;
	border-radius: var(--radius);
	background: var(--tint, var(--card));
	dt {
		color: var(--ink, var(--muted));
		font-size: 0.75rem;
	}
	dd {
		color: var(--ink);
		font-size: 1.375rem;
		font-weight: 600;
	}
}

.countdown {
	color: var(--ink);
	font-weight: 600;
	font-variant-numeric: tabular-nums;
	white-space: nowrap;
}

dialog[open] {
	display: grid;
	gap: var(--gap);
	align-content: start;
	width: min(30rem, 100% - 24px);
	max-width: none;
	margin: auto;
	padding: 24px;
	border: var(--hairline);
	border-radius: 16px;
	background: var(--ground);
	color: var(--text);
	&::backdrop {
		background: var(--scrim);
	}
	p {
		color: var(--muted);
	}
}
.choices {
	display: flex;
	flex-wrap: wrap;
	justify-content: end;
	gap: 8px;
}
