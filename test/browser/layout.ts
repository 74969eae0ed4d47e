/** Doubles the type, as a phone's largest setting does, up to the limits that the app sets there. */
export function doubleText() {
  const seen = new WeakSet();
  const grown = (size, large) => `${size * (size > 70 ? 1 : size >= large ? 1.3 : 2)}px`;
  setInterval(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (seen.has(rule) || !rule.selectorText?.startsWith(".r-")) continue;
      seen.add(rule);
      rule.style.fontSize &&= grown(parseFloat(rule.style.fontSize), 24);
      rule.style.lineHeight &&= grown(parseFloat(rule.style.lineHeight), 32);
    }
    for (const label of document.querySelectorAll("[role=tab] > :last-child"))
      label.style.zoom = 0.55;
  }, 50);
}

/** Runs in the page: what is too small to tap, or lies outside the screen or its own box. */
export function layoutFaults() {
  const root =
    [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.querySelector("main");
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 40);
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));

  const small = shown(
    "button, input, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]",
  ).filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
  const clipped = shown("[dir=auto]").filter((text) => {
    const [box, parent] = [text, text.parentElement].map((element) =>
      element.getBoundingClientRect(),
    );
    const isOffScreen = !scrollsSideways(text) && (box.left < 0 || box.right > innerWidth);
    const spills =
      getComputedStyle(text).textOverflow !== "ellipsis" &&
      text.scrollHeight > text.clientHeight + 14;
    return (
      !text.matches("input, textarea") &&
      (isOffScreen || spills || box.right > parent.right + 1 || box.bottom > parent.bottom + 1)
    );
  });
  return [
    ...small.map((each) => `small: ${nameOf(each)}`),
    ...clipped.map((each) => `clipped: ${nameOf(each)}`),
  ];
}
