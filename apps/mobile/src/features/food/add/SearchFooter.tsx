import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Column } from '../../../components/Stack';
import { SearchStatus } from '../search/SearchStatus';
import { AiParserStatus } from '../sentence/AiParserStatus';
import type { AiParser } from '../sentence/useAiParser';

interface SearchFooterProps {
  resultCount: number;
  aiParser: AiParser;
  onEnterManually: () => void;
}

export function SearchFooter({
  resultCount,
  aiParser,
  onEnterManually,
}: SearchFooterProps): ReactNode {
  return (
    <>
      <SearchStatus resultCount={resultCount} />
      <Column align="center">
        <AiParserStatus status={aiParser.status} />
      </Column>
      {resultCount === 0 && aiParser.status === 'idle' && (
        <Button
          variant="secondary"
          size="medium"
          icon={Sparkles}
          label="Estimate with AI"
          onPress={aiParser.requestParsing}
        />
      )}
      <Button
        variant="secondary"
        size="medium"
        icon={Pencil}
        label="Enter manually"
        onPress={onEnterManually}
      />
    </>
  );
}
