export interface CatalogueEntry {
  /** Stored in readers' follows, so it must never change. */
  id: string;
  name: string;
  /** Matched as whole words, so each must have one meaning in news text: "Apple", "strike" and "WHO" do not. */
  aliases: string[];
}
