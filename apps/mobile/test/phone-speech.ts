export const spoken: string[] = [];

export const speechModule = {
  speak: async (_id: string, text: string) => void spoken.push(text),
  stop: async () => {},
};
