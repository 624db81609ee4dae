interface PortfolioSize {
  unitCount: number;
  unitsPerProperty?: number;
  /** The first units get a tenant each. */
  tenantCount?: number;
}

/** Returns an import file with one row per unit, as a German spreadsheet saves it. */
export function createPortfolioCsv({
  unitCount,
  unitsPerProperty = 8,
  tenantCount = unitCount,
}: PortfolioSize): string {
  const rows = Array.from({ length: unitCount }, (_, rowIndex) => {
    const propertyNumber = Math.floor(rowIndex / unitsPerProperty) + 1;
    const unitIndex = rowIndex % unitsPerProperty;
    const tenantName = rowIndex < tenantCount ? `Mietpartei ${rowIndex + 1}` : '';
    return `${propertyNumber};Mühlenweg ${propertyNumber};01067;Dresden;WE ${unitIndex + 1};${unitIndex % 4};64,5;${tenantName}`;
  });
  return ['Objektnummer;Straße;PLZ;Ort;Einheit;Etage;Wohnfläche;Mieter', ...rows].join('\r\n');
}
