import { breathAdvice } from "@wagday/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";

/** Nothing at 30 or below. */
export function BreathNote({ perMinute }: { perMinute: number }): ReactElement | null {
  const advice = breathAdvice(perMinute);
  return (
    advice && (
      <Notice tone="warm" icon="stethoscope" title={advice.title}>
        {advice.text}
      </Notice>
    )
  );
}
