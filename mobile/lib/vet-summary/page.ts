import { html, type Markup, type WeightUnit } from "@wagday/core";
import { LIGHT } from "@/constants/theme";
import { layOutChart } from "../chart";
import { rowsOf } from "./fit-one-page";
import type { VetSummary } from "./summary";

/** Up to this many rows, there is room for larger type. */
const ROOMY_ROWS = 17;
const CHART = { width: 330, height: 120 };

function chartOf(
  { type, title, readings, latest }: VetSummary["charts"][number],
  units: WeightUnit,
): Markup {
  const { left, right, areaPath, linePath, gridLines, limitY, dots, labels } = layOutChart(
    type,
    readings,
    units,
    CHART,
  );
  return html`<section>
    <h2>${title}</h2>
    <svg viewBox="0 0 ${CHART.width} ${CHART.height}" aria-hidden="true">
      <path d="${areaPath}" fill="${LIGHT.tint}" />
      ${gridLines.map((y) => html`<path d="M${left},${y}H${right}" stroke="${LIGHT.divider}" />`)}
      ${limitY && html`<path d="M${left},${limitY}H${right}" stroke="${LIGHT.outline}" stroke-dasharray="4" />`}
      <path d="${linePath}" fill="none" stroke="${LIGHT.accent}" stroke-width="2" />
      ${dots.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="3" fill="${LIGHT.accent}" />`)}
      ${labels.map(({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`)}
    </svg>
    <p>${latest}</p>
  </section>`;
}

/** The summary for printing, on A4 or Letter. It loads nothing, so it can be made offline. */
export const vetSummaryPage = (
  { name, facts, charts, sections, footnote }: VetSummary,
  units: WeightUnit,
): string =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>${name}: vet summary</title>
      <style>
        @page {
          margin: 0;
        }
        body {
          margin: 12mm 14mm;
          color: ${LIGHT.text};
          font:
            ${sections.flatMap(({ lines }) => lines).reduce((rows, line) => rows + rowsOf(line), 0) > ROOMY_ROWS ? 11 : 14}px/1.3
              Helvetica,
            Arial,
            sans-serif;
          overflow-wrap: anywhere;
        }
        h1 {
          margin: 0 0 2px;
          font-size: 24px;
          line-height: 28px;
        }
        h2 {
          margin: 12px 0 3px;
          color: ${LIGHT.accent};
          font-size: 1.15em;
        }
        p,
        .when {
          margin: 0;
          color: ${LIGHT.textSoft};
        }
        text {
          fill: ${LIGHT.textSoft};
          font-size: 9px;
        }
        .charts {
          display: grid;
          grid-template-columns: 1fr 1fr;
          gap: 24px;
        }
        .line {
          display: grid;
          grid-template-columns: 5fr 3fr;
          gap: 16px;
          padding: 2px 0;
          border-top: 1px solid ${LIGHT.divider};
        }
        .when {
          text-align: right;
        }
        footer {
          margin-top: 12px;
        }
      </style>
      <h1>${name}</h1>
      <p>${facts.join(" · ")}</p>
      <div class="charts">${charts.map((chart) => chartOf(chart, units))}</div>
      ${sections.map(
        ({ title, lines }) =>
          html`<h2>${title}</h2>
            ${lines.map(([what, when]) => html`<div class="line"><span>${what}</span><span class="when">${when}</span></div>`)}`,
      )}
      <footer><p>${footnote}</p></footer>
    </html>`.markup;
