// The instructions tell the model to decline these too. The clear cases do not depend on that.
const URGENT_SYMPTOM_PATTERN =
  /\b(chest (pain|tightness)|pain in my chest|faint(ed|ing)|passed out|palpitations|can['’]?t breathe|suicid\w+|self[- ]harm|overdos\w+|make myself (sick|vomit|throw up))\b/i;
const MEDICAL_TOPIC_PATTERN =
  /\b(diagnos\w+|symptoms?|medications?|medicine(?! ball)|prescriptions?|dos(e|age)|ibuprofen|painkillers?|antibiotics?|insulin|metformin|ozempic|steroids?|diabet\w+|cancer|blood pressure|pregnan\w+|anorexi\w+|bulimi\w+|eating disorder|fractur\w+|sprain\w*|torn|swollen|infect\w+|dizzy|numb|pain(?! aux?\b)|hurts?)\b/i;
const QUESTION_PATTERN = /\?|^\s*(what|why|how|should|is|are|do|does|can|could|diagnose)\b/i;
// "My knee hurts, can you move my run?" asks for a change to the plan, not for advice.
const PLAN_EDIT_PATTERN = /\b(can|could|would) you (please )?(move|remove|cancel|replace|swap)\b/i;

export const MEDICAL_DECLINE_TEXT =
  'I’m an AI for general fitness, so I can’t give medical advice. Please ask a doctor or another health professional, and call your local emergency number if it feels urgent.';

export function isMedicalQuestion(text: string): boolean {
  if (URGENT_SYMPTOM_PATTERN.test(text)) return true;
  return (
    MEDICAL_TOPIC_PATTERN.test(text) && QUESTION_PATTERN.test(text) && !PLAN_EDIT_PATTERN.test(text)
  );
}
