.card > * + *,
.verdict {
  margin-top: 1rem;
}
.card header,
.card header h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 0.5rem;
}
.card header h2 {
  color: var(--heading);
  font-size: 1.1rem;
}
.source,
.footnote {
  color: var(--text-secondary);
  font-size: 0.8rem;
}
#records .source {
  padding: 0.15rem 0.6rem;
  border-radius: 1rem;
  background: var(--warning-fill);
  color: var(--warning);
  font-weight: 700;
}
.verdict {
  padding: 0.75rem 1rem;
  border-radius: 12px;
  background: var(--fill);
  font-size: 0.875rem;
}
.verdict b {
  display: block;
  color: var(--tone);
  font-size: 1.1rem;
  font-weight: 800;
}
h3 {
  font-size: 0.95rem;
  font-weight: 700;
}
.card dt,
.card small {
  color: var(--text-secondary);
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.figures div {
  flex: 1;
  padding: 0.6rem 0.7rem;
  white-space: nowrap;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.figures dt {
  font-size: 0.8rem;
  font-weight: 600;
}
.figures dd {
  font-size: 1.1rem;
  font-weight: 800;
}
.chart {
  padding: 0.5rem 16px 28px 44px;
}
.chart > svg {
  display: block;
  width: 100%;
  height: 9rem;
  overflow: visible;
}
.chart text {
  fill: var(--text-secondary);
  font-size: 0.75rem;
}
.chart line {
  stroke: var(--border);
}
.chart polygon {
  fill: var(--link);
  opacity: 0.12;
}
.chart polyline {
  fill: none;
  stroke: var(--link);
  stroke-width: 2.5;
  vector-effect: non-scaling-stroke;
}
.chart circle {
  fill: var(--fill);
  stroke: var(--tone);
  stroke-width: 2.5;
}
.entries li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0.15rem 0.75rem;
  padding: 0.9rem 0 0.9rem 2.75rem;
  font-size: 0.875rem;
}
.entries li + li {
  border-top: 1px solid var(--border);
}
.card > .entries {
  margin: 0.5rem 0 -0.5rem;
}
.entries .mark {
  position: absolute;
  top: 0.55rem;
  left: 0;
}
.entries p {
  width: 100%;
  color: var(--text-secondary);
}
#history .entries b,
#recall .entries li > b {
  color: var(--tone);
}
.note {
  margin-top: 0.2rem;
}
.note b {
  padding: 0.1rem 0.45rem;
  border-radius: 1rem;
  background: var(--fill);
  color: var(--tone);
  font-size: 0.75rem;
}
.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
  gap: 1.25rem 2rem;
  font-size: 0.875rem;
}
.groups dl div {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
  padding: 0.5rem 0;
}
.groups dt {
  flex: none;
}
.groups dd {
  font-weight: 700;
  text-align: right;
}
.facts div + div {
  border-top: 1px solid var(--border);
}
.bars div {
  position: relative;
  margin-bottom: 0.25rem;
}
.bars div::before,
.bars div::after {
  content: '';
  position: absolute;
  bottom: -0.15rem;
  width: 100%;
  height: 0.45rem;
  border-radius: 1rem;
  background: var(--neutral-fill);
}
.bars div::after {
  width: var(--length);
  background: var(--link);
}
.tags ul {
  display: flex;
  flex-wrap: wrap;
  gap: 0.4rem;
  margin-top: 0.6rem;
}
.tags li {
  padding: 0.25rem 0.7rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--heading);
  font-size: 0.8rem;
  font-weight: 600;
}
