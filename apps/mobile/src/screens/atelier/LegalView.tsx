import { View } from "react-native";
import AppText from "../../components/AppText";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import { LEGAL_PAGES } from "../../config/legalPages";
import { useSite } from "../../hooks/account/useSite";

export interface LegalViewProps {
  page: string;
  onBack: () => void;
}

export default function LegalView({ page, onBack }: LegalViewProps) {
  const site = useSite();
  // The name comes from an address, so it may be anything.
  const { title, sections } =
    LEGAL_PAGES.find((known) => known.page === page) ?? LEGAL_PAGES[2];
  const operator = {
    heading: "Who runs this service",
    paragraphs: [
      site?.operatorName
        ? `${site.operatorName} runs this server, and is “the operator” on these pages.`
        : "“The operator” on these pages is whoever runs this server.",
      site?.operatorContact
        ? `Contact: ${site.operatorContact}`
        : "No contact is listed. Ask the person who gave you its address.",
    ],
  };

  return (
    <Screen
      background="surface"
      header={<PushedHeader title={title} onBack={onBack} />}
    >
      <View tabIndex={0} role="article" className="gap-6 p-1">
        {[operator, ...sections].map(({ heading, paragraphs }, at) => (
          <View key={at} className="gap-2">
            <AppText role="heading" aria-level={2} variant="section">
              {heading}
            </AppText>
            {paragraphs.map((paragraph, at) => (
              <AppText key={at} selectable tone="inkSoft">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}
