:root {
  color-scheme: light dark;
  --background: #f5f5f5;
  --surface: #ffffff;
  --text: #1a1a1a;
  --text-muted: #666666;
  --divider: #e0e0e0;
  --header: #2e7d32;
  --action: #2e7d32;
  --action-tint: #e8f5e9;
  --on-fill: #ffffff;
  --caution: #8a4b00;
  --caution-tint: #fff4db;
  --chart-fill: #c8e6c9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121412;
    --surface: #1e211e;
    --text: #f0f0f0;
    --text-muted: #b0b5b0;
    --divider: #363b36;
    --header: #1b3d1e;
    --action: #81c784;
    --action-tint: #1f3521;
    --on-fill: #10160f;
    --caution: #ffcc80;
    --caution-tint: #3d2e12;
    --chart-fill: #2a4a2d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--action);
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
figure svg {
  display: block;
  width: 100%;
}
.muted {
  color: var(--text-muted);
}

header {
  background: var(--header);
  color: #ffffff;
}
.brand,
.card {
  max-width: 34rem;
  margin-inline: auto;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 16px;
  font-size: 1.25rem;
  font-weight: 700;
}
.brand img {
  width: 36px;
  height: 36px;
  border-radius: 8px;
}
.card {
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 10%);
  overflow: hidden;
}
@media (min-width: 36rem) {
  .card {
    margin-top: 24px;
    border-radius: 12px;
  }
}
.message {
  display: grid;
  gap: 8px;
  padding: 64px 24px;
  text-align: center;
}

.map {
  position: relative;
  background: #e9efe4;
}
.map figcaption {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 2px 6px;
  background: rgb(255 255 255 / 85%);
  color: #1a1a1a;
  font-size: 0.75rem;
}
.map a {
  color: inherit;
}
.map use {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.line-casing {
  stroke: #1a365d;
  stroke-width: 8;
}
.line {
  stroke: #4caf50;
  stroke-width: 4.5;
}
.map circle {
  stroke: #ffffff;
  stroke-width: 3;
}
.start {
  fill: #2e7d32;
}
.end {
  fill: #c62828;
}

.details {
  display: grid;
  gap: 16px;
  padding: 16px;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  padding-block: 12px;
  border-block: 1px solid var(--divider);
  font-weight: 700;
}
.figures div {
  flex: auto;
}
.figures .muted {
  font-size: 0.75rem;
  font-weight: 500;
}
.actions,
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button {
  flex: auto;
  padding: 12px;
  border: 2px solid var(--action);
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.button.primary {
  background: var(--action);
  color: var(--on-fill);
}
.hazards {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--caution-tint);
  color: var(--caution);
}
.description {
  white-space: pre-line;
}
.tags li {
  padding: 4px 10px;
  border-radius: 6px;
  background: var(--action-tint);
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 600;
  list-style: none;
}
.profile figcaption {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
}
.profile svg {
  height: 90px;
}
.profile-area {
  fill: var(--chart-fill);
}
.profile-line {
  stroke: var(--action);
  stroke-width: 2;
  stroke-linecap: round;
  vector-effect: non-scaling-stroke;
}

footer {
  padding: 24px 16px;
  font-size: 0.875rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 12px;
  font-weight: 600;
}
