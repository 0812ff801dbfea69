// Common ICAO type designators. Model-labelled: no registry was copied.
// Each row is "Manufacturer|DESIGNATOR Model|DESIGNATOR Model".
import type { Silhouette } from "../../../models/aircraft";

export const TYPE_ROWS_BY_SILHOUETTE: Record<Silhouette, string> = {
  "narrow-body": `
Airbus|A318 A318|A319 A319|A320 A320|A321 A321|A19N A319neo|A20N A320neo|A21N A321neo
Airbus|BCS1 A220-100|BCS3 A220-300
Antonov|A148 An-148|A158 An-158|AN72 An-72
Boeing|B712 717-200|B721 727-100|B722 727-200|B732 737-200|B733 737-300|B734 737-400|B735 737-500
Boeing|B736 737-600|B737 737-700|B738 737-800|B739 737-900|B37M 737 MAX 7|B38M 737 MAX 8
Boeing|B39M 737 MAX 9|B3XM 737 MAX 10|B752 757-200|B753 757-300|P8 P-8 Poseidon|E737 E-7 Wedgetail
Bombardier|CRJ1 CRJ100|CRJ2 CRJ200|CRJ7 CRJ700|CRJ9 CRJ900|CRJX CRJ1000
Comac|AJ27 C909|C919 C919
Embraer|E135 ERJ 135|E145 ERJ 145|E45X ERJ 145XR|E170 E170|E75L E175|E75S E175|E190 E190|E195 E195
Embraer|E290 E190-E2|E295 E195-E2|E390 C-390 Millennium
Fokker|F28 F28 Fellowship|F70 70|F100 100
McDonnell Douglas|DC91 DC-9-10|DC93 DC-9-30|DC95 DC-9-50|MD81 MD-81|MD82 MD-82|MD83 MD-83
McDonnell Douglas|MD87 MD-87|MD88 MD-88|MD90 MD-90
Sukhoi|SU95 Superjet 100
Tupolev|T134 Tu-134|T154 Tu-154|T204 Tu-204
Yakovlev|YK40 Yak-40|YK42 Yak-42|MC23 MC-21`,

  "wide-body": `
Airbus|A306 A300-600|A30B A300B|A310 A310|A332 A330-200|A333 A330-300|A337 BelugaXL|A3ST Beluga
Airbus|A338 A330-800neo|A339 A330-900neo|A359 A350-900|A35K A350-1000
Boeing|B762 767-200|B763 767-300|B764 767-400|B772 777-200|B773 777-300|B77L 777-200LR/F
Boeing|B77W 777-300ER|B778 777-8|B779 777-9|B788 787-8 Dreamliner|B789 787-9 Dreamliner
Boeing|B78X 787-10 Dreamliner|E767 E-767|K46 KC-46 Pegasus
Kawasaki|KC2 C-2
Lockheed|L101 L-1011 TriStar
McDonnell Douglas|DC10 DC-10|MD11 MD-11`,

  "four-engine": `
Airbus|A342 A340-200|A343 A340-300|A345 A340-500|A346 A340-600|A388 A380-800|A400 A400M Atlas
Antonov|A124 An-124 Ruslan|AN12 An-12|AN22 An-22
Avro|RJ70 RJ70|RJ85 RJ85|RJ1H RJ100|LANC Lancaster
Boeing|B703 707-300|B741 747-100|B742 747-200|B743 747-300|B744 747-400|B748 747-8|B74S 747SP
Boeing|BLCF 747 Dreamlifter|B52 B-52 Stratofortress|C17 C-17 Globemaster III|C135 C-135 Stratolifter
Boeing|K35R KC-135 Stratotanker|K35E KC-135E Stratotanker|R135 RC-135|E3TF E-3 Sentry
Boeing|E3CF E-3 Sentry|E6 E-6 Mercury|B17 B-17 Flying Fortress|B29 B-29 Superfortress
British Aerospace|B461 146-100|B462 146-200|B463 146-300
De Havilland Canada|DHC7 Dash 7
Douglas|DC4 DC-4|DC6 DC-6|DC86 DC-8-60|DC87 DC-8-70
Ilyushin|IL18 Il-18|IL38 Il-38|IL62 Il-62|IL76 Il-76|IL96 Il-96
Kawasaki|P1 P-1
Lockheed|C130 C-130 Hercules|C5M C-5M Super Galaxy|P3 P-3 Orion|L188 L-188 Electra
Lockheed Martin|C30J C-130J Super Hercules
Xi'an|Y20 Y-20`,

  turboprop: `
Airbus|C295 C295
Antonov|AN24 An-24|AN26 An-26|AN28 An-28|AN30 An-30|AN32 An-32|A140 An-140
ATR|AT43 42-300|AT44 42-400|AT45 42-500|AT46 42-600|AT72 72-200|AT73 72-210|AT75 72-500|AT76 72-600
Basler|DC3T BT-67
Beechcraft|B190 1900|B350 King Air 350|BE10 King Air 100|BE20 King Air 200|BE30 King Air 300
Beechcraft|BE99 99 Airliner|BE9L King Air 90|BE9T King Air F90
Bell Boeing|V22 V-22 Osprey
British Aerospace|ATP ATP|JS31 Jetstream 31|JS32 Jetstream 32|JS41 Jetstream 41
Britten-Norman|BN2P Islander|BN2T Turbine Islander
Canadair|CL2P CL-215|CL2T CL-415
CASA|C212 C-212 Aviocar|CN35 CN-235
Cessna|C408 408 SkyCourier|C425 425 Conquest I|C441 441 Conquest II|F406 F406 Caravan II
Convair|CVLT CV-580
De Havilland Canada|DH8A Dash 8-100|DH8B Dash 8-200|DH8C Dash 8-300|DH8D Dash 8-400
De Havilland Canada|DHC4 DHC-4 Caribou|DHC6 DHC-6 Twin Otter
Dornier|D228 228|D328 328
Douglas|DC3 DC-3
Embraer|E110 EMB 110 Bandeirante|E120 EMB 120 Brasília|E121 EMB 121 Xingu
Fairchild Swearingen|SW2 Merlin II|SW3 Merlin III|SW4 Metro
Fokker|F27 F27 Friendship|F50 50
Grumman|C2 C-2 Greyhound|E2 E-2 Hawkeye|S2T S-2 Turbo Tracker
Harbin|Y12 Y-12
Leonardo|C27J C-27J Spartan
Let|L410 L-410 Turbolet
Mitsubishi|MU2 MU-2
Piaggio|P180 P.180 Avanti
Piper|PAY1 Cheyenne I|PAY2 Cheyenne II|PAY3 Cheyenne III|PAY4 Cheyenne 400
PZL|M28 M28 Skytruck
Rockwell|AC80 Turbo Commander 680|AC90 Turbo Commander 690|AC95 Jetprop Commander 1000|V10 OV-10 Bronco
Saab|SF34 340|SB20 2000
Short|SC7 Skyvan|SH33 330|SH36 360
Xi'an|MA60 MA60`,

  "business-jet": `
Beechcraft|BE40 Beechjet 400|BE4W 400XT|PRM1 Premier I
Bombardier|CL30 Challenger 300|CL35 Challenger 350|CL60 Challenger 600|GL5T Global 5000
Bombardier|GLEX Global Express|GL7T Global 7500
Cessna|C500 Citation I|C501 Citation I/SP|C510 Citation Mustang|C525 CitationJet|C25A Citation CJ2
Cessna|C25B Citation CJ3|C25C Citation CJ4|C25M Citation M2|C550 Citation II|C551 Citation II/SP
Cessna|C55B Citation Bravo|C560 Citation V|C56X Citation Excel|C650 Citation III
Cessna|C680 Citation Sovereign|C68A Citation Latitude|C700 Citation Longitude|C750 Citation X
Cirrus|SF50 Vision Jet
Dassault|FA10 Falcon 10|FA20 Falcon 20|FA50 Falcon 50|F900 Falcon 900|F2TH Falcon 2000
Dassault|FA6X Falcon 6X|FA7X Falcon 7X|FA8X Falcon 8X
Dornier|J328 328JET
Eclipse|EA50 500
Embraer|E50P Phenom 100|E55P Phenom 300|E35L Legacy 600|E545 Praetor 500|E550 Praetor 600
Gulfstream|G150 G150|GALX G200|G280 G280|GLF2 II|GLF3 III|GLF4 IV|GLF5 V/G550|GLF6 G650
Gulfstream|GA4C G400|GA5C G500|GA6C G600|GA7C G700|GA8C G800
Hawker|H25A 125|H25B 800|H25C 1000|HA4T 4000
Honda|HDJT HondaJet
IAI|ASTR Astra|WW24 Westwind
Learjet|LJ24 24|LJ25 25|LJ31 31|LJ35 35|LJ40 40|LJ45 45|LJ55 55|LJ60 60|LJ70 70|LJ75 75
North American|SBR1 Sabreliner
Pilatus|PC24 PC-24`,

  light: `
Aero Commander|AC50 500|AC68 680
Aeronca|CH7A Champion
Aeroprakt|AP22 A-22 Foxbat|AP32 A-32 Vixxen
Air Tractor|AT3T AT-402|AT5T AT-502|AT6T AT-602|AT8T AT-802
American Champion|BL8 Decathlon|CH7B Citabria
Antonov|AN2 An-2
Aquila|A210 A 210
Aviat|HUSK Husky|PTS1 Pitts S-1|PTS2 Pitts S-2
Beechcraft|BE18 18|BE19 Sport|BE23 Musketeer|BE24 Sierra|BE33 Debonair|BE35 Bonanza 35|BE36 Bonanza 36
Beechcraft|BT36 Turbo Bonanza|BE55 Baron 55|BE58 Baron 58|BE60 Duke|BE65 Queen Air 65|BE76 Duchess
Beechcraft|BE77 Skipper|BE80 Queen Air 80|BE95 Travel Air|T34P T-34 Mentor|T34T T-34C Turbo Mentor
Beechcraft|TEX2 T-6 Texan II
Bellanca|BL17 Viking
Boeing|ST75 Stearman
BRM Aero|NG5 Bristell
Cessna|C120 120|C140 140|C150 150|C152 152|C162 162 Skycatcher|C170 170|C172 172 Skyhawk
Cessna|C72R 172RG Cutlass|C175 175 Skylark|C177 177 Cardinal|C77R 177RG Cardinal|C180 180 Skywagon
Cessna|C182 182 Skylane|C82R 182RG Skylane|C82S T182 Turbo Skylane|C185 185 Skywagon|C188 188 AgWagon
Cessna|C195 195|C205 205|C206 206 Stationair|T206 T206 Turbo Stationair|C207 207 Skywagon
Cessna|C208 208 Caravan|C210 210 Centurion|T210 T210 Turbo Centurion|P210 P210 Centurion|C240 TTx
Cessna|C303 T303 Crusader|C310 310|C320 320 Skyknight|C337 337 Skymaster|C340 340|C402 402
Cessna|C404 404 Titan|C414 414 Chancellor|C421 421 Golden Eagle|COL3 350 Corvalis|COL4 400 Corvalis
Cirrus|SR20 SR20|SR22 SR22|S22T SR22T
Comco Ikarus|C42 C42
CubCrafters|CC11 Carbon Cub|CC19 XCub
Czech Sport Aircraft|CRUZ SportCruiser
Daher|TBM7 TBM 700|TBM8 TBM 850|TBM9 TBM 900|KODI Kodiak 100|K900 Kodiak 900
De Havilland|DH82 Tiger Moth
De Havilland Canada|DHC1 DHC-1 Chipmunk|DHC2 DHC-2 Beaver|DH2T DHC-2 Turbo Beaver|DH3T DHC-3 Turbo Otter
Diamond|DV20 DA20 Katana|DA40 DA40 Diamond Star|DA42 DA42 Twin Star|DA50 DA50|DA62 DA62
Embraer|TUCA EMB 312 Tucano|E314 EMB 314 Super Tucano
Epic|EPIC E1000
Ercoupe|ERCO 415
Evektor|EV97 EuroStar|EVSS SportStar
Extra|E300 EA-300
Flight Design|FDCT CT
GippsAero|GA8 GA8 Airvan
Glasair|GLAS Glasair|GLST GlaStar
Grob|G115 G 115|G120 G 120|G12T G 120TP
Grumman American|AA1 AA-1 Yankee|AA5 AA-5|GA7 GA-7 Cougar
Icon|A5 A5
Jabiru|JAB2 J160|JAB4 J400
Lake|LA4 LA-4 Buccaneer
Lancair|LNC2 360|LNC4 IV|LEG2 Legacy|EVOT Evolution
Maule|M4 M-4|M5 M-5|M6 M-6|M7 M-7
Mooney|M20P M20|M20T M20 Turbo
North American|T6 T-6 Texan|T28 T-28 Trojan|P51 P-51 Mustang|NAVI Navion
Pacific Aerospace|CT4 CT/4 Airtrainer|P750 P-750 XSTOL
Partenavia|P68 P.68
Pilatus|PC6T PC-6 Turbo Porter|PC7 PC-7|PC9 PC-9|PC12 PC-12|PC21 PC-21
Piper|J3 J-3 Cub|PA11 PA-11 Cub Special|PA12 PA-12 Super Cruiser|PA18 PA-18 Super Cub|PA20 PA-20 Pacer
Piper|PA22 PA-22 Tri-Pacer|PA23 PA-23 Apache|PA24 PA-24 Comanche|PA25 PA-25 Pawnee|PA27 PA-23 Aztec
Piper|P28A PA-28 Cherokee|P28B PA-28 Dakota|P28R PA-28R Arrow|P28S PA-28R Turbo Arrow
Piper|P28T PA-28RT Arrow IV|P28U PA-28RT Turbo Arrow IV|PA30 PA-30 Twin Comanche|PA31 PA-31 Navajo
Piper|PA32 PA-32 Cherokee Six|P32R PA-32R Saratoga|P32T PA-32RT Lance II|PA34 PA-34 Seneca
Piper|PA38 PA-38 Tomahawk|PA44 PA-44 Seminole|PA46 PA-46 Malibu|P46T PA-46 Meridian|M600 M600
Piper|M700 M700 Fury|AEST Aerostar
Pipistrel|PIVI Virus|PIAT Alpha Trainer
Robin|DR40 DR400|HR20 HR200|R200 R2000
Rockwell|AC11 Commander 112/114
Rutan|LGEZ Long-EZ|VEZE VariEze
SIAI-Marchetti|F260 SF.260
Sling Aircraft|SLG2 Sling 2|SLG4 Sling 4
Socata|RALL Rallye|TAMP TB 9 Tampico|TOBA TB 10 Tobago|TB20 TB 20 Trinidad|TB21 TB 21 Trinidad|TB30 TB 30 Epsilon
Stinson|S108 108 Voyager
Supermarine|SPIT Spitfire
Tecnam|ECHO P92 Echo|SIRA P2002 Sierra|P06T P2006T|P208 P2008|TWEN P2010|P212 P2012 Traveller
Thrush|SS2T 510
Van's|RV3 RV-3|RV4 RV-4|RV6 RV-6|RV7 RV-7|RV8 RV-8|RV9 RV-9|RV10 RV-10|RV12 RV-12|RV14 RV-14
Yakovlev|YK18 Yak-18|YK52 Yak-52
Zenair|CH60 CH 601 Zodiac|CH70 CH 701|CH75 CH 750
Zlin|Z42 Z 42|Z43 Z 43`,

  helicopter: `
Aérospatiale|ALO2 Alouette II|ALO3 Alouette III|GAZL Gazelle|LAMA Lama|PUMA Puma
Airbus Helicopters|EC20 H120|AS50 H125 Écureuil|AS55 AS355 Écureuil 2|EC30 H130|EC35 H135|EC45 H145
Airbus Helicopters|AS65 AS365 Dauphin|EC55 H155|H160 H160|EC75 H175|AS32 AS332 Super Puma
Airbus Helicopters|AS3B H215 Super Puma|EC25 H225|TIGR Tiger
Bell|B06 206 JetRanger|B212 212|B214 214|B222 222|B230 230|B407 407|B412 412|B427 427|B429 429|B430 430
Bell|B47G 47|B505 505 Jet Ranger X|UH1 UH-1 Iroquois|UH1Y UH-1Y Venom|HUCO AH-1 Cobra|SUCO AH-1 SuperCobra
Boeing|H47 CH-47 Chinook|H64 AH-64 Apache|H46 CH-46 Sea Knight
Enstrom|EN28 280|EN48 480
Guimbal|G2CA Cabri G2
Kaman|KMAX K-MAX|H2 SH-2 Seasprite
Kamov|KA27 Ka-27/32
Leonardo|A109 AW109|A119 AW119 Koala|A129 AW129 Mangusta|A139 AW139|A149 AW149|A169 AW169|A189 AW189
Leonardo|EH10 AW101
MBB|B105 Bo 105|BK17 BK 117
MD Helicopters|H500 MD 500|MD52 MD 520N|MD60 MD 600N|EXPL MD Explorer
Mil|MI2 Mi-2|MI8 Mi-8/17|MI24 Mi-24|MI26 Mi-26
NHIndustries|NH90 NH90
PZL|W3 W-3 Sokół
Robinson|R22 R22|R44 R44|R66 R66
Schweizer|H269 300
Sikorsky|H53 CH-53 Sea Stallion|H53S CH-53E Super Stallion|H60 H-60 Black Hawk/Seahawk|S61 S-61 Sea King
Sikorsky|S64 S-64 Skycrane|S76 S-76|S92 S-92
Westland|LYNX Lynx/Wildcat`,

  fighter: `
Aermacchi|M339 MB-339
Aero|L29 L-29 Delfín|L39 L-39 Albatros|L159 L-159 ALCA
BAE Systems|HAWK Hawk
Boeing|F15 F-15 Eagle|F18H F/A-18 Hornet|F18S F/A-18 Super Hornet
Dassault|RFAL Rafale|MIR2 Mirage 2000|MRF1 Mirage F1|AJET Alpha Jet
Douglas|A4 A-4 Skyhawk
Eurofighter|EUFI Typhoon
Fairchild Republic|A10 A-10 Thunderbolt II
Hawker|HUNT Hunter
Leonardo|M345 M-345|M346 M-346 Master
Lockheed Martin|F16 F-16 Fighting Falcon|F22 F-22 Raptor|F35 F-35 Lightning II|VF35 F-35B Lightning II
McDonnell Douglas|F4 F-4 Phantom II|HAR AV-8B Harrier II
Mikoyan|MG21 MiG-21|MG29 MiG-29|MG31 MiG-31
Northrop|F5 F-5|T38 T-38 Talon|B2 B-2 Spirit
Panavia|TOR Tornado
Rockwell|B1 B-1 Lancer
Saab|SB39 JAS 39 Gripen|SB05 105
Sukhoi|SU24 Su-24|SU25 Su-25|SU27 Su-27`,

  glider: `
Baykar|BTB2 Bayraktar TB2
DG Flugzeugbau|DG40 DG-400|DG80 DG-800|DG1T DG-1000
Diamond|DIMO HK36 Super Dimona
General Atomics|Q1 MQ-1 Predator|Q9 MQ-9 Reaper
Grob|G103 G 103 Twin Astir|G109 G 109
Lockheed|U2 U-2
Northrop Grumman|Q4 RQ-4 Global Hawk
Scheibe|SF25 SF 25 Falke
Schempp-Hirth|ARCP Arcus|DISC Discus|DUOD Duo Discus|NIMB Nimbus|VENT Ventus
Schleicher|AS21 ASK 21|AS25 ASH 25|AS26 ASH 26|AS28 ASW 28|AS29 ASG 29|AS31 ASH 31
Stemme|S10S S10`,
};
