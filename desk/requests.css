.requests {
	display: grid;
	gap: 8px;
	padding: 0;
	list-style: none;
}

.request {
	display: grid;
	gap: 8px 16px;
	padding: 16px;
	border-radius: 16px;
	background: var(--card);
}

@media (min-width: 48rem) {
	.request {
		grid-template-columns: 9rem 1fr 18rem;
	}
}

.urgent {
	--tone: var(--warning);
	--tint: var(--warning-tint);
}

.late {
	--tone: var(--danger);
	--tint: var(--danger-tint);
}

.countdown {
	color: var(--tone, var(--text));
	font-size: 1.75rem;
	font-weight: 700;
	line-height: 1.1;
}

.facts {
	display: grid;
	align-content: start;
	justify-items: start;
	gap: 4px;
}

.who {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 4px 8px;
}

h2 {
	font-size: 1.125rem;
}

.badge {
	padding: 2px 10px;
	border-radius: 12px;
	background: var(--accent-tint);
	color: var(--accent);
	font-size: 0.875rem;
	font-weight: 600;
}

.badge:is(.urgent, .late) {
	background: var(--tint);
	color: var(--tone);
}

.phone {
	color: var(--accent);
	font-size: 1.125rem;
	font-weight: 600;
}

.inset {
	white-space: pre-line;
	margin-block: 4px;
	padding: 8px 12px;
	border-radius: 12px;
	background: var(--ground);
}

.caution {
	color: var(--warning);
}

summary {
	padding-block: 4px;
	color: var(--accent);
	font-size: 0.875rem;
	cursor: pointer;
}

.controls {
	display: grid;
	grid-template-columns: 1fr 1fr;
	align-content: start;
	gap: 8px;
}

.controls > button {
	padding-inline: 8px;
}

/* As tall as the Claim button that it replaces, so that a double click on Claim records no outcome. */
.controls > small {
	align-content: center;
	min-height: 48px;
	text-align: center;
}

.controls > :is(small, :only-child) {
	grid-column: 1 / -1;
}
