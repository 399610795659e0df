import { LEGAL_PAGES } from "../../config/legalPages";
import TextLink from "./TextLink";

interface LegalLinksProps {
  onOpen: (page: (typeof LEGAL_PAGES)[number]["page"]) => void;
}

export default function LegalLinks({ onOpen }: LegalLinksProps) {
  return LEGAL_PAGES.map(({ page, title }) => (
    <TextLink key={page} label={title} onPress={() => onOpen(page)} />
  ));
}
