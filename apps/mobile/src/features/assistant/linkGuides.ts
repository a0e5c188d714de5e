export const ASSISTANT_KINDS = ['claude', 'chatGpt', 'grok'] as const;

export type AssistantKind = (typeof ASSISTANT_KINDS)[number];

export const ASSISTANT_NAMES: Record<AssistantKind, string> = {
  claude: 'Claude',
  chatGpt: 'ChatGPT',
  grok: 'Grok',
};

interface LinkGuide {
  openStep: string;
  addressStep: string;
  codeStep: string;
}

export const LINK_GUIDES: Record<AssistantKind, LinkGuide> = {
  claude: {
    openStep: 'On claude.ai, open Settings, then Connectors, then Add custom connector.',
    addressStep: 'Name it and paste this address.',
    codeStep: 'Choose Connect and enter your code.',
  },
  chatGpt: {
    openStep: 'On chatgpt.com, turn on Developer mode in Settings, Apps, Advanced settings.',
    addressStep: 'Create an app with this address.',
    codeStep: 'Choose OAuth and enter your code.',
  },
  grok: {
    openStep: 'On grok.com, open Connectors, then New Connector, then Custom.',
    addressStep: 'Name it and paste this address.',
    codeStep: 'Add it and enter your code.',
  },
};
