import type { ScanArea, ScanResult } from "@wagday/core";
import coat from "@/assets/art/scan-coat.svg";
import ears from "@/assets/art/scan-ears.svg";
import eyes from "@/assets/art/scan-eyes.svg";
import paws from "@/assets/art/scan-paws.svg";
import skin from "@/assets/art/scan-skin.svg";
import teeth from "@/assets/art/scan-teeth.svg";
import type { Tone } from "./theme";

interface AreaGuide {
  art: number;
  /** As in "Maple’s ear". */
  noun: string;
  aim: string;
  hint: string;
}

export const AREA_GUIDES: Record<ScanArea, AreaGuide> = {
  ears: {
    art: ears,
    noun: "ear",
    aim: "Fill the frame with one ear",
    hint: "Lift the flap gently. Daylight works best.",
  },
  eyes: {
    art: eyes,
    noun: "eye",
    aim: "Centre one open eye",
    hint: "Face a window, and leave the flash off.",
  },
  teeth: {
    art: teeth,
    noun: "teeth",
    aim: "Show the teeth and gum line",
    hint: "Lift the lip on one side, mouth closed.",
  },
  coat: {
    art: coat,
    noun: "coat",
    aim: "Frame a hand-sized patch",
    hint: "Part the fur, so that the roots show.",
  },
  paws: {
    art: paws,
    noun: "paw",
    aim: "Fill the frame with one paw",
    hint: "Pads towards you, toes gently spread.",
  },
  skin: {
    art: skin,
    noun: "skin",
    aim: "Centre the spot you noticed",
    hint: "Hold the fur aside, and show the skin around it.",
  },
};

const URGENCY_TONES = { monitor: "tint", consider_vet: "info", vet_soon: "warm" } as const;

export const toneOf = (result: ScanResult | null): Tone =>
  result?.urgency ? URGENCY_TONES[result.urgency] : "neutral";
