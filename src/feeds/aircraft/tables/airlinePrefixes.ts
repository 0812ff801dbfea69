// ICAO callsign prefixes of common operators. Model-labelled: no registry was copied.
// Each entry is "PREFIX Operator"; "|" or a line break separates entries.

const OCEANIA = `
QFA Qantas|QLK QantasLink|QJE QantasLink|NWK Network Aviation|VOZ Virgin Australia|JST Jetstar
RXA Rex Airlines|UTY Alliance Airlines|ANO Airnorth|TFX Team Global Express
EFA Express Freighters Australia|TMN Tasman Cargo Airlines|ANZ Air New Zealand|CVA Air Chathams
SDA Sounds Air|AWK Airwork|FJI Fiji Airways|ANG Air Niugini|TOK PNG Air|ACI Aircalin
TPC Air Calédonie|AVN Air Vanuatu|SOL Solomon Airlines|THT Air Tahiti Nui|VTA Air Tahiti
RON Nauru Airlines`;

const NORTH_AMERICA = `
AAL American Airlines|DAL Delta Air Lines|UAL United Airlines|SWA Southwest Airlines|JBU JetBlue
ASA Alaska Airlines|FFT Frontier Airlines|AAY Allegiant Air|HAL Hawaiian Airlines
SCX Sun Country Airlines|MXY Breeze Airways|VXP Avelo Airlines|SKW SkyWest Airlines|ENY Envoy Air
RPA Republic Airways|EDV Endeavor Air|JIA PSA Airlines|PDT Piedmont Airlines|ASH Mesa Airlines
QXE Horizon Air|GJS GoJet Airlines|UCA CommuteAir|AWI Air Wisconsin|KAP Cape Air|JSX JSX
VTE Contour Airlines|FDY Southern Airways Express|BTQ Boutique Air|LYM Key Lime Air
FDX FedEx|UPS UPS Airlines|GTI Atlas Air|PAC Polar Air Cargo|CKS Kalitta Air|KII Kalitta Charters II
KFS Kalitta Charters|ABX ABX Air|ATN Air Transport International|NCR National Airlines|AJT Amerijet
WGN Western Global Airlines|AMF Ameriflight|MTN Mountain Air Cargo|CFS Empire Airlines
WIG Wiggins Airways|BVN Baron Aviation|IRO CSA Air|PCM West Air|NAC Northern Air Cargo
LYC Lynden Air Cargo|VTS Everts Air Cargo|AER Alaska Central Express|BRG Bering Air|GUN Grant Aviation
OAE Omni Air International|GXA GlobalX Airlines|EAL Eastern Airlines|JUS USA Jet Airlines
EJA NetJets|EJM Executive Jet Management|LXJ Flexjet|VJA Vista America|JTL Jet Linx|JRE flyExclusive
WUP Wheels Up|CNS PlaneSense|TWY Solairus Aviation|GPD Tradewind Aviation|ASP AirSprint
XSR Airshare|JAS Jet Aviation|PEG Pegasus Elite Aviation|CAP Civil Air Patrol
ERU Embry-Riddle Aeronautical University|NDU University of North Dakota|PDU Purdue University
CXK ATP Flight School|FDL Farmingdale State College|LBQ Quest Diagnostics|JCM Secure Air Charter
FTO Tropic Ocean Airways
ACA Air Canada|ROU Air Canada Rouge|JZA Jazz Aviation|WJA WestJet|WEN WestJet Encore|TSC Air Transat
POE Porter Airlines|PTR Porter Airlines|FLE Flair Airlines|CJT Cargojet|PVL PAL Airlines|ANT Air North
AKT Canadian North|AIE Air Inuit|CRQ Air Creebec|PCO Pacific Coastal Airlines|CAV Calm Air
PAG Perimeter Aviation|GLR Central Mountain Air|MAL Morningstar Air Express|NRL Nolinor Aviation
KBA Kenn Borek Air|WSG Wasaya Airways|BLS Bearskin Airlines|GRL Air Greenland`;

const LATIN_AMERICA = `
AMX Aeroméxico|SLI Aeroméxico Connect|VOI Volaris|VIV Viva Aerobus|MAA Mas Air|CMP Copa Airlines
AVA Avianca|TAI Avianca El Salvador|LRC Avianca Costa Rica|GLG Avianca Ecuador|TPA Avianca Cargo
RPB Wingo|NSE Satena|LAN LATAM Airlines|TAM LATAM Brasil|LPE LATAM Perú|ARE LATAM Colombia
LNE LATAM Ecuador|LCO LATAM Cargo|GLO Gol|AZU Azul|ARG Aerolíneas Argentinas|FBZ Flybondi
SKU Sky Airline|JAT JetSmart|JES JetSmart Argentina|BOV Boliviana de Aviación|VCV Conviasa
BWA Caribbean Airlines|BHS Bahamasair|CAY Cayman Airways|CUB Cubana|DWI Arajet|WIA Winair
IWY interCaribbean Airways|SLM Surinam Airways|FWI Air Caraïbes`;

const EUROPE = `
BAW British Airways|SHT British Airways|CFE BA CityFlyer|EFW BA Euroflyer|VIR Virgin Atlantic
EZY easyJet|EJU easyJet Europe|EZS easyJet Switzerland|EXS Jet2|TOM TUI Airways|LOG Loganair
AUR Aurigny|EZE Eastern Airways|AWC Titan Airways|DHK DHL Air|NPT West Atlantic UK|BHL Bristow Helicopters
RYR Ryanair|RUK Ryanair UK|RYS Buzz|MAY Malta Air|LDA Lauda Europe|EIN Aer Lingus|EAI Emerald Airlines
BCY CityJet|ABR ASL Airlines Ireland|AFR Air France|HOP Air France Hop|TVF Transavia France|CRL Corsair
FBU French Bee|CCM Air Corsica|FPO ASL Airlines France|DJT La Compagnie|REU Air Austral|KLM KLM
KLC KLM Cityhopper|TRA Transavia|TFL TUI fly Netherlands|MPH Martinair|CND Corendon Dutch Airlines
BEL Brussels Airlines|JAF TUI fly Belgium|TAY ASL Airlines Belgium|LGL Luxair|CLX Cargolux
DLH Lufthansa|LHX Lufthansa City Airlines|GEC Lufthansa Cargo|EWG Eurowings
OCN Discover Airlines|CFG Condor|TUI TUI fly|BOX AeroLogic|BCS European Air Transport|SDR Sundair
SWR Swiss|EDW Edelweiss Air|OAW Helvetic Airways|CSW Chair Airlines|AUA Austrian Airlines
IBE Iberia|IBS Iberia Express|ANE Air Nostrum|VLG Vueling|AEA Air Europa|VOE Volotea|IBB Binter Canarias
SWT Swiftair|PLM Wamos Air|EVE Iberojet|PUE Plus Ultra|WFL World2Fly|LAV AlbaStar|TAP TAP Air Portugal
PGA Portugália|RZO Azores Airlines|SAT SATA Air Açores|HFY Hi Fly|MMZ euroAtlantic Airways
NJE NetJets Europe|VJT VistaJet|ITY ITA Airways|DLA Air Dolomiti|NOS Neos|AEZ Aeroitalia
ICV Cargolux Italia|MSA Poste Air Cargo|KMM KM Malta Airlines|SAS Scandinavian Airlines|SZS SAS Connect
SVS SAS Link|NOZ Norwegian|NSZ Norwegian Air Sweden|NBT Norse Atlantic Airways|WIF Widerøe|FIN Finnair
ICE Icelandair|ABD Air Atlanta Icelandic|FLI Atlantic Airways|VKG Sunclass Airlines|JTD Jettime|DTR DAT
BLX TUI fly Nordic|BRX Braathens Regional Airways|BTI airBaltic|LOT LOT Polish Airlines|ENT Enter Air
TVS Smartwings|WZZ Wizz Air|WUK Wizz Air UK|WMT Wizz Air Malta|ROT Tarom|HYS HiSky|LZB Bulgaria Air
CTN Croatia Airlines|ASL Air Serbia|MNE Air Montenegro|AEE Aegean Airlines|OAL Olympic Air
SEH Sky Express|CYP Cyprus Airways|THY Turkish Airlines|TKJ AJet|PGT Pegasus Airlines|SXS SunExpress
CAI Corendon Airlines|CXI Corendon Airlines Europe|FHY Freebird Airlines|MNB MNG Airlines
AUI Ukraine International Airlines|ADB Antonov Airlines|BRU Belavia|AFL Aeroflot|SBI S7 Airlines
SDM Rossiya|PBD Pobeda|SVR Ural Airlines|UTA Utair|NWS Nordwind Airlines|AZV Azur Air|AUL Smartavia
RWZ Red Wings|VDA Volga-Dnepr Airlines|UBT Norse Atlantic UK|NJU NetJets UK|FLJ Flexjet Europe
GMA Gama Aviation|PAV ProAir Aviation|LDX Sparfell|HLE UK air ambulance|UKP UK police air service
EXM UK Civil Aviation Authority`;

const MIDDLE_EAST_AND_AFRICA = `
UAE Emirates|ETD Etihad Airways|FDB flydubai|ABY Air Arabia|QTR Qatar Airways|QQE Qatar Executive
SVA Saudia|KNE flynas|FAD flyadeal|RXI Riyadh Air|GFA Gulf Air|KAC Kuwait Airways|JZR Jazeera Airways
OMA Oman Air|OMS SalamAir|RJA Royal Jordanian|MEA Middle East Airlines|ELY El Al|ISR Israir|AIZ Arkia
IAW Iraqi Airways|IRA Iran Air|IRM Mahan Air|IYE Yemenia|MSR EgyptAir|MSC Air Cairo|NIA Nile Air
RAM Royal Air Maroc|MAC Air Arabia Maroc|DAH Air Algérie|TAR Tunisair|LBT Nouvelair
AAW Afriqiyah Airways|ETH Ethiopian Airlines|KQA Kenya Airways|JMA Jambojet|RWD RwandAir
ATC Air Tanzania|PRF Precision Air|UGD Uganda Airlines|SAA South African Airways|SFR FlySafair
LNK Airlink|KEM CemAir|MAU Air Mauritius|SEY Air Seychelles|MDG Madagascar Airlines|DTA TAAG Angola Airlines
LAM LAM Mozambique Airlines|BOT Air Botswana|APK Air Peace|ARA Arik Air|SKK ASKY Airlines
VRE Air Côte d'Ivoire|SZN Air Senegal|TCV Cabo Verde Airlines`;

const ASIA = `
CCA Air China|CES China Eastern Airlines|CSN China Southern Airlines|CHH Hainan Airlines
CSZ Shenzhen Airlines|CSC Sichuan Airlines|CXA Xiamen Airlines|CDG Shandong Airlines|CQH Spring Airlines
CSH Shanghai Airlines|DKH Juneyao Air|GCR Tianjin Airlines|CBJ Beijing Capital Airlines|LKE Lucky Air
CUA China United Airlines|UEA Chengdu Airlines|HXA China Express Airlines|CDC Loong Air|TBA Tibet Airlines
CHB West Air|CSS SF Airlines|CAO Air China Cargo|CKK China Cargo Airlines|CYZ China Postal Airlines
CPA Cathay Pacific|HKE HK Express|CRK Hong Kong Airlines|HGB Greater Bay Airlines|AHK Air Hong Kong
AMU Air Macau|CAL China Airlines|EVA EVA Air|SJX Starlux Airlines|TTW Tigerair Taiwan|UIA Uni Air
MDA Mandarin Airlines|JAL Japan Airlines|ANA All Nippon Airways|AKX ANA Wings|APJ Peach|JJP Jetstar Japan
SKY Skymark Airlines|ADO Air Do|SNJ Solaseed Air|SFJ StarFlyer|IBX Ibex Airlines
JTA Japan Transocean Air|JAC Japan Air Commuter|TZP Zipair|NCA Nippon Cargo Airlines|KAL Korean Air
AAR Asiana Airlines|JJA Jeju Air|JNA Jin Air|TWB Trinity Airways|ABL Air Busan|ASV Air Seoul|ESR Eastar Jet
APZ Air Premia|MGL MIAT Mongolian Airlines|SIA Singapore Airlines|TGW Scoot|MAS Malaysia Airlines
AXM AirAsia|XAX AirAsia X|MXD Batik Air Malaysia|FFM Firefly|THA Thai Airways|AIQ Thai AirAsia
TAX Thai AirAsia X|BKP Bangkok Airways|NOK Nok Air|TLM Thai Lion Air|TVJ Thai Vietjet Air
HVN Vietnam Airlines|VJC Vietjet Air|BAV Bamboo Airways|GIA Garuda Indonesia|CTV Citilink|LNI Lion Air
BTK Batik Air|WON Wings Air|SJV Super Air Jet|AWQ Indonesia AirAsia|SJY Sriwijaya Air
PAL Philippine Airlines|GAP PAL Express|CEB Cebu Pacific|APG Philippines AirAsia
RBA Royal Brunei Airlines|LAO Lao Airlines|KHV Air Cambodia|MMA Myanmar Airways International
AIC Air India|AXB Air India Express|IGO IndiGo|SEJ SpiceJet|AKJ Akasa Air|LLR Alliance Air
BDA Blue Dart Aviation|ALK SriLankan Airlines|DQA Maldivian|BBC Biman Bangladesh Airlines
UBG US-Bangla Airlines|RNA Nepal Airlines|BHA Buddha Air|DRK Drukair|PIA Pakistan International Airlines
ABQ Airblue|KMF Kam Air|KZR Air Astana|VSV SCAT Airlines|UZB Uzbekistan Airways|SMR Somon Air
TUA Turkmenistan Airlines|AHY Azerbaijan Airlines|AZG Silk Way West Airlines|TGZ Georgian Airways
AJX Air Japan`;

export const MILITARY_OPERATOR_ROWS = `
RCH US Air Force Air Mobility Command|CNV US Navy|PAT US Army|RRR Royal Air Force|RFR Royal Air Force
NVY Royal Navy|AAC British Army Air Corps|ASY Royal Australian Air Force|KIW Royal New Zealand Air Force
CFC Canadian Armed Forces|GAF German Air Force|GAM German Army|GNY German Navy|CTM French Air Force
FAF French Air Force|FNY French Navy|IAM Italian Air Force|AME Spanish Air Force|AFP Portuguese Air Force
BAF Belgian Air Force|NAF Royal Netherlands Air Force|DAF Danish Air Force|NOW Royal Norwegian Air Force
SVF Swedish Armed Forces|FNF Finnish Air Force|PLF Polish Air Force|CEF Czech Air Force
HUF Hungarian Air Force|ROF Romanian Air Force|HAF Hellenic Air Force|SUI Swiss Air Force
ASF Austrian Air Force|IRL Irish Air Corps|IAF Israeli Air Force|RSF Royal Saudi Air Force
UAF United Arab Emirates Air Force|IFC Indian Air Force|RMF Royal Malaysian Air Force
BRS Brazilian Air Force|SQF Slovak Air Force|KAF Kuwait Air Force|MJN Royal Air Force of Oman
FMY French Army|MMF Multinational MRTT Fleet|EVY Royal Australian Air Force|SYS RAF Shawbury
CWL RAF Cranwell|WIT RAF Wittering|AUH Abu Dhabi Amiri Flight|QAF Qatar Amiri Flight|ORF Oman Royal Flight`;

export const AIRLINE_ROWS = [
  OCEANIA,
  NORTH_AMERICA,
  LATIN_AMERICA,
  EUROPE,
  MIDDLE_EAST_AND_AFRICA,
  ASIA,
].join("");
