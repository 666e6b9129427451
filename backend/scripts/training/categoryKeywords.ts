import type { Category } from '@elsesaid/domain';

/** Model-written keywords. They supply the subjects that the training sets, which end in 2020, lack or hardly cover. */
export const CATEGORY_KEYWORDS: Record<Category, string> = {
  world: `
    war ceasefire truce troops military army navy missile drone airstrike shelling invasion offensive rebels militants
    militia hostages siege coup junta sanctions embassy diplomat envoy summit treaty nato un refugees migrants border
    killed wounded injured missing rescue survivors evacuated evacuation earthquake tsunami flood landslide typhoon
    hurricane storm tornado cyclone wildfire explosion crash ferry coastguard shooting gunman stabbing bombing terror
    police arrested protest riot famine humanitarian pope king monarch ukraine kyiv russia moscow kremlin putin israel
    gaza hamas hezbollah palestinian lebanon syria iran tehran iraq yemen houthi saudi egypt sudan congo nigeria kenya
    ethiopia somalia afghanistan taliban pakistan india bangladesh myanmar taiwan korea indonesia philippines
    venezuela haiti turkey`,
  politics: `
    election ballot voters vote voting poll campaign candidate midterms referendum party coalition opposition
    parliament mps senate senator congress lawmakers legislation bill veto filibuster impeachment cabinet minister
    governor mayor republican democrat labour tory conservative liberal caucus debate manifesto constituency
    redistricting nominee shutdown constitution supreme attorney immigration abortion`,
  science: `
    scientists researchers study discovery discovered experiment physicists physics quantum particle neutrino
    chemistry molecule astronomers astronomy telescope galaxy universe cosmic planet exoplanet asteroid comet meteor
    eclipse moon lunar mars jupiter saturn venus orbit spacecraft astronaut nasa esa rover space rocket fossil
    dinosaur prehistoric ancient archaeologists neanderthal evolution species extinct extinction genome dna biology
    bacteria animals birds insects whales wildlife coral ocean ecosystem glacier antarctic arctic climate warming
    emissions volcano geologists earth mathematicians nobel`,
  technology: `
    ai chatbot openai chatgpt gpt anthropic claude gemini copilot deepmind llm algorithm apple iphone ipad mac macbook
    macos ios airpods siri google android pixel chrome microsoft windows xbox meta facebook instagram whatsapp tiktok
    youtube samsung sony playstation nintendo nvidia intel amd qualcomm huawei xiaomi chip chipmaker semiconductor
    processor gpu laptop smartphone phone tablet headphones earbuds smartwatch headset gadget device app software
    hardware browser linux developers coding beta feature users online internet digital cloud server streaming gaming
    hackers hack breach ransomware malware cyberattack cybersecurity vulnerability encryption password privacy robot
    robotaxi kindle autonomous ev suv sedan horsepower tech startup broadband`,
  business: `
    economy economic inflation recession gdp growth unemployment jobs payrolls wages layoffs fed ecb bank rates
    interest mortgage borrowing debt deficit bond yields treasury currency dollar yen stocks shares markets investors
    nasdaq dow earnings profit revenue losses quarterly sales forecast ipo merger takeover acquisition buyout
    bankruptcy shareholders dividend ceo company firm retailer supermarket stores airline carmaker factory workers
    prices oil crude opec gold tariffs trade exports imports consumers housing bitcoin`,
  health: `
    health hospital patients doctors nurses nhs clinic surgery medical medicine treatment therapy drug vaccine
    vaccination virus outbreak infection disease epidemic pandemic covid flu measles ebola cholera malaria hiv cancer
    tumour diabetes obesity dementia alzheimer stroke cardiac cholesterol symptoms diagnosis mental depression
    pregnancy diet nutrition meals salt sugar sleep smoking vaping opioid overdose antibiotics fda cdc medicare
    medicaid`,
};
