h1,
h2,
h3,
p,
dl,
dd,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1,
h2,
h3 {
  font-weight: 800;
  line-height: 1.25;
}
small {
  display: block;
  font-size: 0.8rem;
  font-weight: 400;
}
.sprite {
  position: absolute;
  width: 0;
  height: 0;
}
.frame {
  max-width: 1080px;
  margin: 0 auto;
  padding: 0 16px;
}
.info {
  --tone: var(--link);
  --fill: var(--tint);
}
.success {
  --tone: var(--success);
  --fill: var(--success-fill);
}
.warning {
  --tone: var(--warning);
  --fill: var(--warning-fill);
}
.error {
  --tone: var(--error);
  --fill: var(--error-fill);
}
.neutral {
  --tone: var(--text-secondary);
  --fill: var(--neutral-fill);
}
.mark,
.brand svg,
h2 svg,
nav svg {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.mark {
  width: 2rem;
  height: 2rem;
  padding: 0.45rem;
  border-radius: 50%;
  background: var(--fill);
  color: var(--tone);
}
.hero {
  padding: 1.25rem 0 3.5rem;
  background: #0c1f5c linear-gradient(165deg, #060e2e, #0c1f5c 55%, #1e3a8a);
  color: #fff;
}
.masthead,
.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
}
.brand {
  font-size: 1.3rem;
  font-weight: 800;
}
.brand svg {
  width: 1.75rem;
  height: 1.75rem;
}
.product {
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: #ffd21f;
  color: #111;
  font-size: 0.8rem;
  font-weight: 800;
}
.identity {
  display: grid;
  align-items: center;
  gap: 1.25rem;
  margin: 1.75rem 0 1.25rem;
}
h1 {
  font-size: 2rem;
  line-height: 1.1;
  letter-spacing: -0.02em;
}
.description {
  margin: 0.4rem 0 1rem;
  color: #e8efff;
}
.plate {
  display: inline-flex;
  gap: 0.45em;
  padding-right: 0.45em;
  overflow: hidden;
  border-radius: 0.25em;
  background: #ffd21f;
  color: #111;
  font:
    700 1.75rem/1.5 'Avenir Next Condensed',
    'Roboto Condensed',
    sans-serif-condensed,
    'Arial Narrow',
    'Liberation Sans Narrow',
    sans-serif;
  letter-spacing: 0.05em;
}
.plate small {
  padding: 1.4rem 0.35rem 0;
  background: #1d4ed8;
  color: #fff;
  font-size: 0.75rem;
  font-weight: 700;
}
.drawing svg {
  display: block;
  max-width: 480px;
  margin: 0 auto;
}
.key-facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: end;
  gap: 1rem;
  padding-top: 1.25rem;
  border-top: 1px solid #ffffff2e;
}
.key-facts dt {
  color: #93c5fd;
  font-size: 0.8rem;
  font-weight: 700;
}
.key-facts dd {
  font-size: 1.1rem;
  font-weight: 800;
}
.card {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 8px #0000000f;
}
.summary {
  margin-top: -2rem;
}
.headline,
.findings li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.headline .mark {
  width: 3.25rem;
  height: 3.25rem;
  padding: 0.75rem;
}
.headline .mark,
.findings .mark {
  background: var(--tone);
  color: var(--card);
}
.headline h2 {
  font-size: 1.35rem;
  letter-spacing: -0.02em;
}
.headline p {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.findings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9.25rem, 1fr));
  gap: 0.5rem;
}
.findings li {
  gap: 0.5rem;
  padding: 0.6rem;
  border-radius: 12px;
  background: var(--fill);
  font-size: 0.8rem;
  line-height: 1.3;
  overflow-wrap: normal;
}
.findings .mark {
  width: 1.25rem;
  height: 1.25rem;
  padding: 0.2rem;
}
.findings b {
  display: block;
  color: var(--tone);
  font-size: 0.875rem;
}
nav {
  display: none;
}
footer.frame {
  padding: 0.75rem 20px 2.5rem;
  color: var(--text-secondary);
  font-size: 0.8rem;
}
footer h2 {
  font-size: 0.875rem;
}
footer p {
  margin-top: 0.4rem;
}
