const listOf = (text: string) => text.split(',').map((value) => value.trim());

/** Those that rescues see most come first. */
export const commonBreeds = listOf(`
  Mixed breed, Labrador Retriever, Labrador mix, Pit Bull Terrier, Pit Bull mix, Chihuahua,
  Chihuahua mix, German Shepherd, Shepherd mix, Terrier mix, Hound mix, Beagle, Beagle mix, Boxer,
  Boxer mix, Siberian Husky, Husky mix, Australian Cattle Dog, Heeler mix, Australian Shepherd,
  Dachshund, Border Collie, American Bulldog, American Staffordshire Terrier, Great Pyrenees,
  Golden Retriever, Rottweiler, Shih Tzu, Yorkshire Terrier, Poodle, Poodle mix,
  Jack Russell Terrier, Catahoula Leopard Dog, Black Mouth Cur, Rat Terrier, Airedale Terrier,
  Akita, Alaskan Malamute, American Bully, American Eskimo Dog, Anatolian Shepherd, Basenji,
  Basset Hound, Belgian Malinois, Bernese Mountain Dog, Bichon Frise, Black and Tan Coonhound,
  Bloodhound, Bluetick Coonhound, Boston Terrier, Brittany, Bull Terrier, Bullmastiff,
  Cairn Terrier, Cane Corso, Carolina Dog, Cavalier King Charles Spaniel, Chesapeake Bay Retriever,
  Chinese Crested, Chow Chow, Cocker Spaniel, Collie, Corgi, Dalmatian, Doberman Pinscher,
  Dogo Argentino, Dutch Shepherd, English Bulldog, English Setter, English Springer Spaniel, Feist,
  Fox Terrier, Foxhound, French Bulldog, German Shorthaired Pointer, Goldendoodle, Great Dane,
  Greyhound, Havanese, Irish Setter, Irish Wolfhound, Italian Greyhound, Labradoodle, Lhasa Apso,
  Maltese, Mastiff, Miniature Pinscher, Miniature Poodle, Miniature Schnauzer, Mountain Cur,
  Newfoundland, Old English Sheepdog, Papillon, Pekingese, Plott Hound, Pointer, Pomeranian, Pug,
  Redbone Coonhound, Rhodesian Ridgeback, Saint Bernard, Samoyed, Schnauzer, Scottish Terrier,
  Shar-Pei, Shetland Sheepdog, Shiba Inu, Staffordshire Bull Terrier, Treeing Walker Coonhound,
  Vizsla, Weimaraner, West Highland White Terrier, Wheaten Terrier, Whippet
`);

export const commonColors = listOf(`
  Black, White, Brown, Tan, Brindle, Red, Gray, Cream, Tricolor, Black and white, Black and tan,
  Brown and white, Tan and white, Brindle and white, Red and white, Gray and white, Apricot, Blue,
  Blue merle, Blue tick, Buff, Chocolate, Fawn, Golden, Liver, Liver and white, Red merle, Sable,
  Silver, Yellow
`);
