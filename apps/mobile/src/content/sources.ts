import type { PackSource } from './pack';

/** Publications that the packs and the urgent help page cite. */
export const SOURCES = {
  nhsClean: {
    title: 'How to keep your teeth clean',
    citation: 'NHS',
    href: 'https://www.nhs.uk/live-well/healthy-teeth-and-gums/how-to-keep-your-teeth-clean/',
  },
  nhsDecay: {
    title: 'Tooth decay',
    citation: 'NHS',
    href: 'https://www.nhs.uk/conditions/tooth-decay/',
  },
  nhsGum: {
    title: 'Gum disease',
    citation: 'NHS',
    href: 'https://www.nhs.uk/conditions/gum-disease/',
  },
  nhsAbscess: {
    title: 'Dental abscess',
    citation: 'NHS',
    href: 'https://www.nhs.uk/conditions/dental-abscess/',
  },
  nhsToothache: {
    title: 'Toothache',
    citation: 'NHS',
    href: 'https://www.nhs.uk/symptoms/toothache/',
  },
  nhsKnockedOut: {
    title: 'Knocked-out tooth',
    citation: 'NHS',
    href: 'https://www.nhs.uk/conditions/knocked-out-tooth/',
  },
  nhsGrinding: {
    title: 'Teeth grinding (bruxism)',
    citation: 'NHS',
    href: 'https://www.nhs.uk/symptoms/teeth-grinding/',
  },
  nhsTreatments: {
    title: 'Dental treatments',
    citation: 'NHS',
    href: 'https://www.nhs.uk/live-well/healthy-teeth-and-gums/dental-treatments/',
  },
  nhsWisdom: {
    title: 'Wisdom tooth removal',
    citation: 'NHS',
    href: 'https://www.nhs.uk/tests-and-treatments/wisdom-tooth-removal/',
  },
  nhsUlcers: {
    title: 'Mouth ulcers',
    citation: 'NHS',
    href: 'https://www.nhs.uk/conditions/mouth-ulcers/',
  },
  nhsCancer: {
    title: 'Symptoms of mouth cancer',
    citation: 'NHS',
    href: 'https://www.nhs.uk/conditions/mouth-cancer/symptoms/',
  },
  nhsBreath: {
    title: 'Bad breath',
    citation: 'NHS',
    href: 'https://www.nhs.uk/symptoms/bad-breath/',
  },
  nhsDry: { title: 'Dry mouth', citation: 'NHS', href: 'https://www.nhs.uk/symptoms/dry-mouth/' },
  nhsWhitening: {
    title: 'Teeth whitening',
    citation: 'NHS',
    href: 'https://www.nhs.uk/tests-and-treatments/teeth-whitening/',
  },
  nhsUrgent: {
    title: 'How to find an NHS dentist in an emergency',
    citation: 'NHS',
    href: 'https://www.nhs.uk/nhs-services/dentists/how-to-find-an-nhs-dentist-in-an-emergency',
  },
  walesCracked: {
    title: 'Chipped, broken or cracked tooth',
    citation: 'NHS 111 Wales',
    href: 'https://111.wales.nhs.uk/encyclopaedia/ch/article/chipped,brokenorcrackedtooth',
  },
  walesOrthodontics: {
    title: 'Orthodontics',
    citation: 'NHS 111 Wales',
    href: 'https://111.wales.nhs.uk/orthodontics',
  },
  nidcrGum: {
    title: 'Periodontal (Gum) Disease',
    citation: 'NIDCR',
    href: 'https://www.nidcr.nih.gov/health-info/gum-disease',
  },
  nidcrOlder: {
    title: 'Older Adults and Oral Health',
    citation: 'NIDCR, 2023',
    href: 'https://www.nidcr.nih.gov/sites/default/files/2023-12/older-adults-and-oral-health.pdf',
  },
  cdcCavities: {
    title: 'About Cavities (Tooth Decay)',
    citation: 'CDC',
    href: 'https://www.cdc.gov/oral-health/about/cavities-tooth-decay.html',
  },
  hrsaBrushing: {
    title: 'Oral Health Information for Adults: Flossing and Brushing',
    citation: 'HRSA, 2023',
    href: 'https://www.hrsa.gov/sites/default/files/hrsa/oral-health/flossing-brushing.pdf',
  },
  hrsaDry: {
    title: 'Oral Health Information for Adults: Dry Mouth',
    citation: 'HRSA, 2023',
    href: 'https://www.hrsa.gov/sites/default/files/hrsa/oral-health/dry-mouth.pdf',
  },
  whoSugars: {
    title: 'Sugars and dental caries',
    citation: 'World Health Organization',
    href: 'https://www.who.int/news-room/fact-sheets/detail/sugars-and-dental-caries',
  },
  ukToolkit: {
    title: 'Delivering better oral health: an evidence-based toolkit for prevention, chapter 13',
    citation: 'UK Department of Health and Social Care, 2021',
    href: 'https://www.gov.uk/government/publications/delivering-better-oral-health-an-evidence-based-toolkit-for-prevention/chapter-13-evidence-base-for-recommendations-in-the-summary-guidance-tables',
  },
  medlineplusCanker: {
    title: 'Canker Sores',
    citation: 'MedlinePlus',
    href: 'https://www.nlm.nih.gov/medlineplus/cankersores.html',
  },
  medlineplusBreath: {
    title: 'Bad Breath',
    citation: 'MedlinePlus',
    href: 'https://www.nlm.nih.gov/medlineplus/badbreath.html',
  },
  medlineplusGum: {
    title: 'Gum Disease',
    citation: 'MedlinePlus',
    href: 'https://www.nlm.nih.gov/medlineplus/gumdisease.html',
  },
  medlineplusOrthodontia: {
    title: 'Orthodontia',
    citation: 'MedlinePlus',
    href: 'https://www.nlm.nih.gov/medlineplus/orthodontia.html',
  },
  nciOral: {
    title: 'Lip and Oral Cavity Cancer (PDQ, patient version)',
    citation: 'National Cancer Institute',
    href: 'https://www.cancer.gov/types/head-and-neck/patient/lip-mouth-treatment-pdq',
  },
  cochranePowered: {
    title: 'Powered versus manual toothbrushing for oral health',
    citation: 'Cochrane Database of Systematic Reviews, 2014',
    href: 'https://doi.org/10.1002/14651858.CD002281.pub3',
  },
  cochraneInterdental: {
    title:
      'Home use of interdental cleaning devices, in addition to toothbrushing, for preventing and controlling periodontal diseases and dental caries',
    citation: 'Cochrane Database of Systematic Reviews, 2019',
    href: 'https://doi.org/10.1002/14651858.CD012018.pub2',
  },
  cochraneScaling: {
    title: 'Routine scale and polish for periodontal health in adults',
    citation: 'Cochrane Database of Systematic Reviews, 2018',
    href: 'https://doi.org/10.1002/14651858.CD004625.pub5',
  },
  cochraneChlorhexidine: {
    title: 'Chlorhexidine mouthrinse as an adjunctive treatment for gingival health',
    citation: 'Cochrane Database of Systematic Reviews, 2017',
    href: 'https://doi.org/10.1002/14651858.cd008676.pub2',
  },
  cochraneWhitening: {
    title:
      'Highlighted review: Home-based chemically-induced whitening (bleaching) of teeth in adults',
    citation: 'Cochrane Oral Health',
    href: 'https://oralhealth.cochrane.org/news/highlighted-review-home-based-chemically-induced-whitening-bleaching-teeth-adults',
  },
  hkErosion: {
    title: 'Establish good dietary habits',
    citation: 'Tooth Club (Hong Kong government site)',
    href: 'https://www.toothclub.gov.hk/en/en_adu_01_02_02_02.html',
  },
} satisfies Record<string, PackSource>;
